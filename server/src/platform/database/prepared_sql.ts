import { hash } from 'node:crypto';
import { sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const MARK = '/* prepared */';

/** Bounds the memory that each connection keeps plans in. */
const MAX_STATEMENTS = 200;

/**
 * Ends a frequent statement that PostgreSQL should plan once per connection. Only for one whose best plan is the
 * same for all values, such as a read by key: a list's depends on the size of the collection.
 */
export const prepared = sql.raw(MARK);

/** The pool as Kysely uses it, naming the statements that end in `prepared`. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();

  function nameOf(text: string): string | undefined {
    if (!text.endsWith(MARK)) return undefined;
    if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, hash('sha1', text));
    return names.get(text);
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      // Without the overload for cursors, which nothing here streams with.
      return {
        query: (text: string, values: unknown[]) => client.query({ text, values, name: nameOf(text) }),
        release: (discard?: boolean) => client.release(discard),
      } as unknown as PostgresPoolClient;
    },
  };
}
