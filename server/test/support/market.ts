import { becomeSeller, listNewItem, stockShop } from '#local/market_client.ts';
import { transaction } from '#platform/database/transaction.ts';
import { runHook } from '#platform/hooks.ts';
import { hideUser } from '#features/accounts/hooks.ts';
import { ok } from './server.ts';

export * from '#local/market_client.ts';

export const HOUR = 3600;
export const DAY = 24 * HOUR;
export const SHIPMENT = { carrier: 'USPS', tracking: '9400 1000' };

/** A new seller's listing, and two people who may want it. */
export async function stall(server, terms = {}, facts = {}) {
  const [seller, ann, bob] = await Promise.all([
    server.signUp().then(becomeSeller),
    server.signUp(),
    server.signUp(),
  ]);
  return { seller, ann, bob, listing: await listNewItem(seller, terms, facts) };
}

export const bid = (who, listing, amountCents) => who.post(`/listings/${listing.id}/bids`, { amountCents });
export const readListing = (who, listing) => ok(who.get(`/listings/${listing.id}`));
export const readOrder = (who, order) => ok(who.get(`/orders/${order.id}`));
export const activity = async (who, segment) => (await ok(who.get(`/activity?segment=${segment}`))).items;
export const alerts = async (who, kind) =>
  (await ok(who.get('/notifications'))).items.filter((alert) => alert.kind === kind);

/** The processor's own records of one kind. */
export const processorObjects = async (server, kind, parent) =>
  (
    await server.sql('select body from test_processor_objects where kind = $1 and parent = $2', [
      kind,
      parent,
    ])
  ).map((row) => row.body);

export async function newModerator(server) {
  const moderator = await server.signUp();
  await server.sql(`update users set role = 'moderator' where id = $1`, [moderator.id]);
  return moderator;
}

export const suspend = (server, user) =>
  transaction(server.ctx, async (ctx) => {
    await ctx.db.updateTable('users').set({ suspended: true }).where('id', '=', user.id).execute();
    await runHook(ctx, hideUser, { userId: user.id, reason: 'suspended' });
  });

export const readItem = (who, { itemId }) => ok(who.get(`/items/${itemId}`));
export const step = (who, order, name, body) => who.post(`/orders/${order.id}/${name}`, body);

/** A new seller's pieces, and two people who may want them. */
export async function shop(server, pieces) {
  const [seller, ann, bob] = await Promise.all([
    server.signUp().then(becomeSeller),
    server.signUp(),
    server.signUp(),
  ]);
  const stock = await stockShop(seller, pieces);
  return { seller, ann, bob, stock, listingIds: stock.map((piece) => piece.listingId) };
}
