import DataLoader from 'dataloader';
import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Db } from './connection.ts';
import { prepared } from './prepared_sql.ts';

/** Small enough that a rush still spreads over several connections. */
const MAX_BATCH = 16;

/** Calls that arrive together on one pool or transaction become one, which answers them in their order. */
export function batched<Asked, Answer>(
  answerAll: (db: Db, asked: readonly Asked[]) => Promise<Answer[]>,
): (db: Db, asked: Asked) => Promise<Answer> {
  const loaders = new WeakMap<Db, DataLoader<Asked, Answer>>();
  const options = { cache: false, maxBatchSize: MAX_BATCH, batchScheduleFn: setImmediate };
  return (db, asked) => {
    const loader = loaders.get(db) ?? new DataLoader<Asked, Answer>((all) => answerAll(db, all), options);
    loaders.set(db, loader);
    return loader.load(asked);
  };
}

type Question = Record<string, string | null | undefined>;

/**
 * A frequent read by key, of at most one row. Those that arrive together share a round trip, which costs more than
 * the read. Nothing is cached. A value that cannot be cast fails its whole batch, so pass only validated ones.
 */
export function batchedRead<Asked extends Question, Row>(
  select: (asked: (name: keyof Asked & string) => RawBuilder<string>) => RawBuilder<unknown>,
): (db: Db, asked: Asked) => Promise<Row | undefined> {
  const one = select((name) => sql`(asked.fields ->> ${sql.lit(name)})`);
  const all = sql`
    select (select to_json(found) from (${one}) as found) as found
    from jsonb_array_elements($1) with ordinality as asked (fields, turn) order by asked.turn ${prepared}`;
  let compiled: CompiledQuery | undefined;
  return batched(async (db, questions: readonly Asked[]) => {
    compiled ??= all.compile(db);
    if (compiled.parameters.length > 0)
      throw new Error('A batched read takes every value through `asked`, or as `sql.lit`.');
    const parameters = [JSON.stringify(questions)];
    const { rows } = await db.executeQuery<{ found: Row | null }>({ ...compiled, parameters });
    return rows.map(({ found }) => found ?? undefined);
  });
}
