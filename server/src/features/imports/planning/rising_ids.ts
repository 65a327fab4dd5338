import { randomUUID } from 'node:crypto';
import { parse, v7 } from 'uuid';
import { newId } from '#platform/ids.ts';

/** Ids like `newId`'s, for many rows at once: `randomUUID` draws its random bytes in bulk, which is far quicker. */
export function risingIds(): () => string {
  // An id starts with its time, in six bytes.
  const msecs = Buffer.from(parse(newId())).readUIntBE(0, 6);
  let seq = 0;
  return () => v7({ msecs, seq: seq++, random: parse(randomUUID()) });
}
