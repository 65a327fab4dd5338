import { sql, type SelectQueryBuilder } from 'kysely';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import { mediaLink, type MediaLink } from '#platform/database/media_links_sql.ts';
import type { Slice } from '#platform/http/paging.ts';

type StoredMessage = Tables['messages'];
export type MessageRow = StoredMessage & { image: MediaLink | null };

function messageRows(db: Db): SelectQueryBuilder<Tables, 'messages', MessageRow> {
  return db.selectFrom('messages').selectAll().select(mediaLink('messages.imageId').as('image'));
}

export function findMessage(
  db: Db,
  which: { id: string } | { senderId: string; clientId: string },
): Promise<MessageRow | undefined> {
  return messageRows(db)
    .where((eb) => eb.and(which))
    .executeTakeFirst();
}

export function listMessages(
  db: Db,
  conversationId: string,
  { after, take }: Slice<string>,
): Promise<MessageRow[]> {
  const newestFirst = messageRows(db)
    .where('conversationId', '=', conversationId)
    .orderBy('id', 'desc')
    .limit(take);
  return (after ? newestFirst.where('id', '<', after) : newestFirst).execute();
}

/** Undefined when the sender has used its `clientId` before. */
export function insertMessage(db: Db, message: StoredMessage): Promise<MessageRow | undefined> {
  return db
    .insertInto('messages')
    .values(message)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .returning(mediaLink('messages.imageId').as('image'))
    .executeTakeFirst();
}

export function deleteMessage(db: Db, id: string): Promise<StoredMessage | undefined> {
  return db.deleteFrom('messages').where('id', '=', id).returningAll().executeTakeFirst();
}

export function countUnread(db: Db, recipientId: string): Promise<{ count: number }> {
  return db
    .selectFrom('messages')
    .select(sql<number>`count(*)`.as('count'))
    .where((eb) => eb.and({ recipientId, read: false }))
    .where(personVisible(recipientId, 'messages.senderId'))
    .executeTakeFirstOrThrow();
}

export async function markRead(
  db: Db,
  recipientId: string,
  conversationId: string,
  upToId: string,
): Promise<void> {
  await db
    .updateTable('messages')
    .set({ read: true })
    .where((eb) => eb.and({ recipientId, conversationId, read: false }))
    .where('id', '<=', upToId)
    .execute();
}
