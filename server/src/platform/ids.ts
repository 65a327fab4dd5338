import { randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, so "newest first" is `order by id desc`. */
export function newId(): string {
  return v7();
}

export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}
