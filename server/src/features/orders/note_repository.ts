import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export type StoredNote = Tables['orderNotes'];

export async function insertNote(db: Db, note: StoredNote): Promise<void> {
  await db.insertInto('orderNotes').values(note).execute();
}

export function notesOf(db: Db, orderId: string, { after, take }: Slice<string>): Promise<StoredNote[]> {
  const notes = db.selectFrom('orderNotes').selectAll().where('orderId', '=', orderId);
  return (after ? notes.where('id', '<', after) : notes).orderBy('id', 'desc').limit(take).execute();
}
