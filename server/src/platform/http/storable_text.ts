import { invalid } from './errors.ts';

const MAX_DEPTH = 20;

/** PostgreSQL stores neither NUL nor half a surrogate pair, so both are refused at the door. */
export function rejectUnstorableText(value: unknown, depth = 0): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed())
      throw invalid('invalid', 'The text holds a character that cannot be stored.');
  } else if (typeof value === 'object' && value !== null) {
    if (depth > MAX_DEPTH) throw invalid('invalid', 'The request is nested too deeply.');
    for (const [key, inner] of Object.entries(value)) {
      rejectUnstorableText(key);
      rejectUnstorableText(inner, depth + 1);
    }
  }
}
