import type { Card, Message } from '@vitrine/domain/social/chat';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { mediaUrl } from '#platform/http/media_urls.ts';
import { readCards } from './cards.ts';
import type { MessageRow } from './message_repository.ts';

/** Cards are read as this viewer, once for each kind and link key. */
export async function messageViews(ctx: Context, viewerId: string, rows: MessageRow[]): Promise<Message[]> {
  const cards = new Map<MessageRow, Card | undefined>();
  for (const alike of Map.groupBy(rows, (row) => `${row.cardKind} ${row.linkKey}`).values()) {
    const [first] = alike;
    if (!first?.cardKind) continue;
    const scope = { viewerId, key: first.linkKey ?? undefined };
    const visible = await readCards(
      ctx,
      scope,
      first.cardKind,
      alike.flatMap((row) => row.cardId ?? []),
    );
    for (const row of alike)
      cards.set(
        row,
        visible.find((card) => card.id === row.cardId),
      );
  }
  return rows.map((row) => {
    const { id, conversationId, senderId, clientId, text, cardKind } = row;
    const card = cards.get(row) ?? null;
    return {
      id,
      conversationId,
      senderId,
      clientId,
      text,
      cardKind,
      card,
      listingId: card?.kind === 'listing' ? card.id : null,
      imageUrl: row.image && mediaUrl(ctx, row.image),
      sentAt: row.sentAt.toISOString(),
    };
  });
}

export async function messageView(ctx: Context, viewerId: string, row: MessageRow): Promise<Message> {
  return found((await messageViews(ctx, viewerId, [row]))[0], 'message');
}
