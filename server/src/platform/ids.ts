import { hash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids rise with time, so "newest first" is `order by id desc`. */
export function newId(): string {
  return v7();
}

export function randomToken(bytes: number): string {
  return randomBytes(bytes).toString('base64url');
}

/** The same id for the same text. Unlike `newId`, it does not sort by time. */
export function idFrom(text: string): string {
  return hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
