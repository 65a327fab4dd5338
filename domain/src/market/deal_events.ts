import { z } from 'zod';
import { Id } from '../core/common.ts';
import type { ServerEvent } from '../core/event.ts';

export const orderChanged = {
  name: 'order:changed',
  payload: z.object({ orderId: Id }),
} satisfies ServerEvent;
export const offerChanged = {
  name: 'offer:changed',
  payload: z.object({ offerId: Id }),
} satisfies ServerEvent;
