import { z } from 'zod';
import { Id, IdParams, pageOf, PageQuery, requiredText, Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

export const OrderNote = z.object({ id: Id, authorId: Id, text: z.string(), createdAt: Timestamp });
export type OrderNote = z.infer<typeof OrderNote>;

export const NewOrderNote = z.object({ text: requiredText(1000, 'Write a note.') });

export const orderNoteRoutes = defineRoutes('orders', {
  list: {
    method: 'GET',
    path: '/orders/:id/notes',
    summary: "An order's notes, newest first: for its two sides and, once a problem is opened, moderators",
    access: 'account',
    params: IdParams,
    query: PageQuery,
    response: pageOf(OrderNote),
  },
  add: {
    method: 'POST',
    path: '/orders/:id/notes',
    summary: 'Write to the other side of an open order, even through a block',
    access: 'account',
    params: IdParams,
    body: NewOrderNote,
    response: OrderNote,
    status: 201,
  },
});
