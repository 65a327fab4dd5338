import { IMPORT_LIMITS } from '@vitrine/domain/collections/imports';
import { tooManyRows } from '../files/sheet.ts';
import { shorten } from './cells.ts';
import type { Interview } from './interview.ts';
import { numbersInRun } from './number_runs.ts';
import type { Row } from './row.ts';
import { MONEY, numberColumn, type Table } from './table.ts';

export type RunPrices = 'whole' | 'each';

/** Makes a row for each number of "1-5, 7", if that is what it means. Resolves what a price on such a row is for. */
export function expandRuns(table: Table, interview: Interview): RunPrices | undefined {
  const column = numberColumn(table);
  if (!column) return undefined;
  const { index, target, key, sample } = column;
  // A card's own number may look like a run: "1-101".
  if (target !== 'issue' && !key.endsWith('s') && !sample.some((cell) => /\d, ?#?\d/.test(cell)))
    return undefined;
  const runOf = (row: Row): string[] | undefined =>
    row.notAnItem ? undefined : numbersInRun(row.cells[index]);
  const example = table.rows.find(runOf)?.cells[index];
  if (!example) return undefined;
  const answer = interview.ask(
    'runs',
    `“${column.name}” holds runs, such as ${shorten(example, 30)}. What is each run?`,
    target === 'issue'
      ? { singles: 'Single issues', volume: 'One collected volume' }
      : { singles: 'A piece for each number', volume: 'One item' },
    table.name,
  );
  if (answer !== 'singles') return undefined;

  const rows: Row[] = [];
  for (const row of table.rows) {
    const numbers = runOf(row);
    if (!numbers) rows.push(row);
    for (const number of numbers ?? [])
      rows.push({ ...row, cells: row.cells.with(index, number), runLength: numbers?.length });
    if (rows.length > IMPORT_LIMITS.rows) throw tooManyRows();
  }
  table.rows = rows;
  const priced = table.columns.find(
    (prices) => MONEY.includes(prices.target) && rows.some((row) => row.runLength && row.cells[prices.index]),
  );
  return (
    priced &&
    interview.ask(
      'runPrices',
      `Beside a run, what is “${priced.name}” for?`,
      { whole: 'The whole run', each: 'Each one in it' },
      table.name,
    )
  );
}
