import { hash } from 'node:crypto';
import type { FileStore } from '#adapters/store_contract.ts';

// Each request leaves a mark in the file store. No backup holds the marks, so restoring one does not undo them.

export const DELETIONS_FOLDER = 'deletions';

/** When each was requested, by its mark. */
export type Deletions = Map<string, string>;

/** It names the account only to someone who has the account's id already. */
export const markOf = (userId: string): string => hash('sha256', userId);

export function writeDeletion(
  store: Pick<FileStore, 'put'>,
  mark: string,
  requestedAt: string,
): Promise<void> {
  return store.put(`${DELETIONS_FOLDER}/${mark}`, Buffer.from(requestedAt));
}

export async function readDeletions(store: FileStore, except: Deletions = new Map()): Promise<Deletions> {
  const deletions: Deletions = new Map();
  for await (const key of store.keys(DELETIONS_FOLDER)) {
    const mark = key.slice(DELETIONS_FOLDER.length + 1);
    if (!except.has(mark)) deletions.set(mark, String(await store.read(key)));
  }
  return deletions;
}
