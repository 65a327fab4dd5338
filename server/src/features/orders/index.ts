import { hideUser, purgeUser } from '#features/accounts/public.ts';
import { followJoins } from '#features/collections/public.ts';
import { auctionWon, listingsWithdrawn } from '#features/listings/public.ts';
import { sellerPayable, serveWebhook } from '#features/payouts/public.ts';
import type { Area } from '#platform/area.ts';
import { on } from '#platform/hooks.ts';
import { checkOtherOrders, checkUnpaidOrders, checkWebhookSubject } from './checking.ts';
import { orderForWinner } from './creating.ts';
import { dropUnpaidOrdersFor, dropUnpaidOrdersOf, handOverOrdersOf } from './departures.ts';
import { retryFailedPayouts } from './repository.ts';
import { routes } from './routes.ts';
import { policies } from './policies.ts';

export const ordersArea: Area = {
  policies,
  routes,
  sweeps: [checkUnpaidOrders, checkOtherOrders],
  listeners: [
    ...followJoins('orderLines', 'orderId', 'position'),
    on(auctionWon, (ctx, { listing, winnerId }) => orderForWinner(ctx, listing, winnerId)),
    on(listingsWithdrawn, (ctx, { listingIds }) => dropUnpaidOrdersFor(ctx, listingIds)),
    on(sellerPayable, (ctx, { userId }) => retryFailedPayouts(ctx.db, userId, ctx.clock.now())),
    on(hideUser, (ctx, { userId }) => dropUnpaidOrdersOf(ctx, userId)),
    on(purgeUser, (ctx, { userId }) => handOverOrdersOf(ctx, userId)),
  ],
  plugin: (app, ctx) => serveWebhook(app, ctx, 'payments', (subject) => checkWebhookSubject(ctx, subject)),
};
