/** `Object.keys`, for a table that is written out and so has no other keys. */
export function keysOf<Table extends object>(table: Table): (keyof Table & string)[] {
  return Object.keys(table) as (keyof Table & string)[];
}

export function pick<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  const picked = {} as Pick<Source, Key>;
  for (const key of keys) picked[key] = source[key];
  return picked;
}

type Plucked<Table, Column extends keyof Table[keyof Table]> = {
  -readonly [Row in keyof Table]: Table[Row][Column];
};

/** One column of a table, by row. */
export function pluck<Table extends object, Column extends keyof Table[keyof Table]>(
  table: Table,
  column: Column,
): Plucked<Table, Column> {
  return Object.fromEntries(keysOf(table).map((row) => [row, table[row][column]])) as Plucked<Table, Column>;
}
