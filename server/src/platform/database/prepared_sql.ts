import { hash } from 'node:crypto';
import { sql } from 'kysely';

const MARK = '/* prepared */';

/** Bounds the memory that each connection keeps plans in. */
const MAX_STATEMENTS = 200;

/**
 * Ends a frequent statement that PostgreSQL should plan once per connection. Only for one whose best plan is the
 * same for all values, such as a read by key: a list's depends on the size of the collection.
 */
export const prepared = sql.raw(MARK);

/** Returns a function that names the statements that end in `prepared`. */
export function statementNamer(): (text: string) => string | undefined {
  const names = new Map<string, string>();
  return (text) => {
    if (!text.endsWith(MARK)) return undefined;
    if (!names.has(text) && names.size < MAX_STATEMENTS) names.set(text, hash('sha1', text));
    return names.get(text);
  };
}
