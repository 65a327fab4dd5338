import { completeCheckout, readOrder, shop, stockShop } from '#test/market.ts';
import { ok } from '#test/server.ts';

export const answer = (who, offer, name, body) => who.post(`/offers/${offer.id}/${name}`, body);
export const readOffer = (who, offer) => ok(who.get(`/offers/${offer.id}`));

/** Mara sells an Owl, which is listed, and a Moth. Ann has two cards of her own for sale. */
export async function traders(server) {
  const {
    seller: mara,
    ann,
    bob,
    stock,
  } = await shop(server, [
    { title: 'Owl', priceCents: 1200 },
    { title: 'Moth', askingPriceCents: 300, quantity: 3 },
  ]);
  const [owl, moth] = stock;
  const spares = await stockShop(ann, [{ title: 'Ash' }, { title: 'Frost' }]);
  const offer = (terms = {}, from = ann) =>
    from.post('/offers', { toUserId: mara.id, get: [owl], cashCents: 500, ...terms });
  return { mara, ann, bob, owl, moth, spares, offer };
}

/** Two cards and $5 for one. */
export async function acceptedTrade(server, terms = {}) {
  const scene = await traders(server);
  const sent = await ok(scene.offer({ give: scene.spares, ...terms }));
  return { ...scene, deal: { offerId: (await ok(answer(scene.mara, sent, 'accept'))).id } };
}

export async function startedTrade(server, terms) {
  const scene = await acceptedTrade(server, terms);
  const toAnn = await completeCheckout(scene.ann, scene.deal);
  const toMara = await completeCheckout(scene.mara, scene.deal);
  return { ...scene, toMara, toAnn: await readOrder(scene.ann, toAnn) };
}
