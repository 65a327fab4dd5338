import type { Page, PageQuery } from '@vitrine/domain/core/common';
import { Id } from '@vitrine/domain/core/common';
import type { z } from 'zod';
import { invalidField } from './errors.ts';
import { rejectUnstorableText } from './storable_text.ts';

/** What a repository needs to read one page: the key to continue after, and how many rows to fetch. */
export interface Slice<Key> {
  after: Key | undefined;
  take: number;
}

interface Paging<Key, Row, Entry> {
  key: z.ZodType<Key>;
  fetch(slice: Slice<Key>): Promise<Row[]>;
  keyOf(row: Row): Key;
  view(row: Row): Entry;
}

function readCursor<Key>(cursor: string, key: z.ZodType<Key>): Key {
  try {
    const decoded: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    rejectUnstorableText(decoded);
    return key.parse(decoded);
  } catch {
    throw invalidField('cursor', 'This cursor does not belong to this list.');
  }
}

export async function pageByKey<Key, Row, Entry>(
  { limit, cursor }: PageQuery,
  paging: Paging<Key, Row, Entry>,
): Promise<Page<Entry>> {
  // One row more than asked tells whether there is a next page.
  const rows = await paging.fetch({
    after: cursor ? readCursor(cursor, paging.key) : undefined,
    take: limit + 1,
  });
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => paging.view(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(paging.keyOf(last))).toString('base64url') : null,
  };
}

export function pageById<Row extends { id: string }, Entry>(
  query: PageQuery,
  fetch: (slice: Slice<string>) => Promise<Row[]>,
  view: (row: Row) => Entry,
): Promise<Page<Entry>> {
  return pageByKey(query, { key: Id, fetch, keyOf: (row) => row.id, view });
}
