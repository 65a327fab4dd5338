import { inGoodStanding } from '@vitrine/domain/core/accounts';
import type { Page, PageQuery } from '@vitrine/domain/core/common';
import type { OrderNote } from '@vitrine/domain/market/order_notes';
import { takesNotes } from '@vitrine/domain/market/order_states';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { conflict, found } from '#platform/http/errors.ts';
import { pageById } from '#platform/http/paging.ts';
import { enforceRateLimit, type RateLimit } from '#platform/http/rate_limit.ts';
import type { Viewer } from '#platform/http/viewer.ts';
import { newId } from '#platform/ids.ts';
import { sideOf } from './access.ts';
import { alert, announceOrder, withOrder } from './changes.ts';
import { insertNote, notesOf, type StoredNote } from './note_repository.ts';
import { findOrder } from './repository.ts';

/** Notes pass through a block, so they must not become a way round it. */
const NOTES: RateLimit = {
  name: 'order_notes',
  limit: 20,
  windowMs: DAY,
  message: 'That is enough notes on this order for one day.',
};

const noteView = (note: StoredNote): OrderNote => ({ ...note, createdAt: note.createdAt.toISOString() });

export async function listNotes(
  ctx: Context,
  viewer: Viewer,
  id: string,
  query: PageQuery,
): Promise<Page<OrderNote>> {
  const order = found(await findOrder(ctx.db, { id }), 'order');
  const moderates = viewer.role === 'moderator' && inGoodStanding(viewer) && order.disputeReason !== null;
  if (!moderates) sideOf(order, viewer.id);
  return pageById(query, (slice) => notesOf(ctx.db, id, slice), noteView);
}

export function addNote(ctx: Context, authorId: string, orderId: string, text: string): Promise<OrderNote> {
  return withOrder(ctx, orderId, async (ctx, order) => {
    const side = sideOf(order, authorId);
    if (!takesNotes(order)) throw conflict('wrong_status', 'Only an open order takes notes.');
    await enforceRateLimit(ctx, NOTES, `${orderId}:${authorId}`);
    const note = { id: newId(), orderId, authorId, text, createdAt: ctx.clock.now() };
    await insertNote(ctx.db, note);
    await alert(
      ctx,
      order,
      side === 'buyer' ? 'seller' : 'buyer',
      `has a new note from its ${side}.`,
      'order_note',
    );
    await announceOrder(ctx, order);
    return noteView(note);
  });
}
