import type { Conversation } from '@vitrine/domain/social/chat';
import { sql, type SelectQueryBuilder } from 'kysely';
import { userSummary, type UserSummaryRow } from '#features/accounts/public.ts';
import { personVisible } from '#features/people/public.ts';
import type { Db } from '#platform/database/connection.ts';
import type { Tables } from '#platform/database/tables.ts';
import type { Slice } from '#platform/http/paging.ts';

export type ConversationRow = Tables['conversations'] &
  Pick<Conversation, 'lastMessage' | 'unreadCount'> & { other: UserSummaryRow };

export type InboxKey = [lastMessageAt: string, id: string];

type WithOther = Tables & { partner: { id: string } };

function conversationsOf(
  db: Db,
  viewerId: string,
): SelectQueryBuilder<WithOther, 'conversations' | 'partner', ConversationRow> {
  const partner = sql<{
    id: string;
  }>`(select case when first_id = ${viewerId} then second_id else first_id end as id)`;
  return db
    .selectFrom('conversations')
    .crossJoinLateral(partner.as('partner'))
    .selectAll('conversations')
    .select([
      userSummary('partner.id').as('other'),
      sql<Conversation['lastMessage']>`(
        select json_build_object('senderId', sender_id, 'text', left(text, 140), 'cardKind', card_kind)
        from messages where messages.id = conversations.last_message_id
      )`.as('lastMessage'),
      sql<number>`(
        select count(*) from messages where recipient_id = ${viewerId} and not read and conversation_id = conversations.id
      )`.as('unreadCount'),
    ])
    .where((eb) => eb.or({ firstId: viewerId, secondId: viewerId }))
    .where(personVisible(viewerId, 'partner.id'));
}

export function findConversation(db: Db, viewerId: string, id: string): Promise<ConversationRow | undefined> {
  return conversationsOf(db, viewerId).where('conversations.id', '=', id).executeTakeFirst();
}

export function listConversations(
  db: Db,
  viewerId: string,
  { after, take }: Slice<InboxKey>,
): Promise<ConversationRow[]> {
  const latestFirst = conversationsOf(db, viewerId)
    .where('lastMessageAt', 'is not', null)
    .orderBy('lastMessageAt', 'desc')
    .orderBy('conversations.id', 'desc')
    .limit(take);
  return (
    after
      ? latestFirst.where(sql<boolean>`(last_message_at, conversations.id) < (${sql.join(after)})`)
      : latestFirst
  ).execute();
}

/** Resolves to the id of the pair's one conversation, which is `newId` only if they had none. */
export async function upsertConversation(db: Db, newId: string, one: string, other: string): Promise<string> {
  const [firstId, secondId] = one < other ? [one, other] : [other, one];
  const { id } = await db
    .insertInto('conversations')
    .values({ id: newId, firstId, secondId })
    .onConflict((conflict) => conflict.columns(['firstId', 'secondId']).doUpdateSet({ firstId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateLastMessage(db: Db, id: string): Promise<void> {
  await sql`update conversations set (last_message_id, last_message_at) = (
    select id, sent_at from messages where conversation_id = ${id} order by id desc limit 1
  ) where id = ${id}`.execute(db);
}
