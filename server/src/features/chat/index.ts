import { reportable } from '#features/accounts/public.ts';
import type { Area } from '#platform/area.ts';
import { getMessage, removeMessage } from './message_service.ts';
import { postOfferCards } from './offer_messages.ts';
import { events, routes } from './routes.ts';
import { policies } from './policies.ts';

export const chatArea: Area = {
  policies,
  routes,
  events,
  listeners: [
    postOfferCards,
    reportable('message', {
      async read(ctx, { viewerId }, id) {
        const { senderId, text, imageUrl, card } = await getMessage(ctx, viewerId, id);
        return {
          authorId: senderId,
          lines: [text, card?.title],
          urls: [imageUrl, ...(card?.photoUrls ?? [])],
        };
      },
      remove: removeMessage,
    }),
  ],
};
