import { z } from 'zod';
import { Id, Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';

/** Time for open orders to finish, with two days to spare for an outage before the 30 that are promised. */
export const PURGE_DAYS = 28;

export const DeletionRequest = z.object({
  userId: Id,
  /** The purge takes the request with it, so none is ever seen done. */
  status: z.literal('pending'),
  requestedAt: Timestamp,
  purgeAt: Timestamp,
});
export type DeletionRequest = z.infer<typeof DeletionRequest>;

const own = { path: '/me/deletion', access: 'account', response: DeletionRequest } as const;

export const deletionRoutes = defineRoutes('deletion', {
  request: { ...own, method: 'POST', summary: "Hide the caller's account now, and purge it within 30 days" },
  get: { ...own, method: 'GET', summary: "The caller's request for deletion" },
});
