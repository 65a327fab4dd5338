import type { Item } from '@vitrine/domain/collections/items';
import { insertValues } from '#features/collections/public.ts';
import { typefaceFor } from '#features/sharing/public.ts';
import { DAY } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { Collector, ok } from '../api_client.ts';
import { seededRandom } from '../artwork.ts';
import { becomeSeller } from '../market_client.ts';
import { drawAvatar, drawSamplePage, drawSamplePiece, seedOf } from './art.ts';
import { offerTrade, openShop } from './dealings.ts';
import {
  SAMPLE_GROUPS,
  SAMPLE_PROFILES,
  SAMPLE_SHELVES,
  sampleItem,
  samplePiece,
  upTo,
  type SampleShelf,
} from './shelves.ts';

/** The account that a newcomer signs in to. */
const GUIDE = 'sample_cards';

const monthsAgo = (ctx: Context, months: number): string =>
  ctx.clock
    .after(-30 * months * DAY)
    .toISOString()
    .slice(0, 10);

/** A year of values that wander up to the present one. */
async function addPast(ctx: Context, { id: itemId, title, private: facts = {} }: Item): Promise<void> {
  const random = seededRandom(seedOf(title));
  const values = [12, 10, 8, 6, 4, 2, 0].map((months) => ({
    itemId,
    on: monthsAgo(ctx, months),
    valueCents: Math.round(((facts.valueCents ?? 0) * (1 - months * (random() - 0.2) * 0.06)) / 25) * 25,
    currency: ctx.config.CURRENCY,
  }));
  await insertValues(ctx.db, values, ctx.clock.now());
}

async function fillShelf(
  ctx: Context,
  owner: Collector,
  { name, description, group, numbers, kind }: SampleShelf,
): Promise<Item[]> {
  const typeface = await typefaceFor(ctx, '700', '');
  const { id } = await owner.addCollection({
    name,
    description,
    mode: kind === 'for_sale' ? kind : 'display_only',
  });
  if (kind === 'binder') await ok(owner.patch(`/collections/${id}`, { view: kind }));
  const items: Item[] = [];
  for (const number of numbers) {
    const piece = samplePiece(group, number);
    const photoUrls = [await owner.addPhoto(await drawSamplePiece(piece, typeface))];
    const item = await owner.addItem(id, {
      ...sampleItem(piece),
      photoUrls,
      pocket: kind === 'binder' ? number - 1 : undefined,
    });
    await addPast(ctx, item);
    items.push(item);
  }
  return items;
}

async function showOff(owner: Collector, fan: Collector, shelfName: string, item: Item): Promise<void> {
  const [url] = item.photoUrls;
  const post = { caption: `New in ${shelfName}.`, media: [{ url, kind: 'photo' }], taggedItemIds: [item.id] };
  const { id } = await ok(owner.post<{ id: string }>('/posts', post));
  await ok(owner.post('/stories', { mediaUrl: url, kind: 'photo' }));
  await ok(fan.put(`/posts/${id}/like`));
  await ok(fan.put(`/items/${item.id}/like`));
  await ok(fan.put(`/items/${item.id}/rarity`, { rarity: 'rare' }));
  await ok(
    fan.post(`/collections/${item.collectionId}/comments`, { text: `That ${item.title} is so clean.` }),
  );
  await ok(fan.put(`/collections/${item.collectionId}/follow`));
}

/** Both track the invented sets, and want what they lack of the first. */
async function shareSets(maker: Collector, other: Collector): Promise<void> {
  for (const [name, { category, size }] of Object.entries(SAMPLE_GROUPS).slice(0, 4)) {
    const entries = upTo(size)
      .map((at) => samplePiece(name, at))
      .map(({ number, name }) => ({ number, name }));
    const { id } = await ok(
      maker.post<{ id: string }>('/checklists', { name, category, entries, shared: true }),
    );
    await ok(other.put(`/checklists/${id}/track`));
    for (const collector of name === 'Tides' ? [maker, other] : []) {
      await ok(collector.post(`/checklists/${id}/want-missing`));
      await ok(collector.patch('/me', { wantsPublic: true }));
    }
  }
}

/** Fills a local server, and resolves to an address to sign in with. */
export async function addSampleCommunity({ url, ctx }: { url: string; ctx: Context }): Promise<string> {
  for (const [index, [handle, profile]] of Object.entries(SAMPLE_PROFILES).entries()) {
    const person = await Collector.signUp(url, handle, {
      ...profile,
      bio: 'Sample data, with generated artwork.',
    });
    await ok(person.patch('/me', { avatarUrl: await person.addPhoto(await drawAvatar(index)) }));
  }
  const signIn = (handle: string): Promise<Collector> => Collector.signUp(url, handle);
  const [guide, regular] = [await signIn(GUIDE), await signIn('sample_comics')];
  const stock: Record<string, Item[]> = {};
  for (const shelf of SAMPLE_SHELVES) {
    const owner = await signIn(shelf.handle);
    const visitor = shelf.handle === GUIDE ? regular : guide;
    const items = (stock[shelf.name] = await fillShelf(ctx, owner, shelf));
    if (items[0] && shelf.kind !== 'for_sale') await showOff(owner, visitor, shelf.name, items[0]);
    if (shelf.kind === 'for_sale') await openShop(await becomeSeller(owner), visitor, items);
    for (const { id } of shelf.kind === 'binder' ? items.slice(0, 6) : [])
      await ok(owner.put(`/items/${id}/favourite`));
    if (shelf.handle !== 'sample_sports') await ok(visitor.put(`/users/${owner.id}/follow`));
  }
  await shareSets(guide, regular);
  await offerTrade(regular, stock['Trade binder']?.[1], stock.Doubles?.[1]);
  return `${GUIDE}@example.org`;
}

/** A page of a set that the guide tracks, and has nothing of yet. */
export async function drawPageToScan(ctx: Context): Promise<Buffer> {
  return drawSamplePage(
    upTo(9).map((number) => samplePiece('Embers', number)),
    await typefaceFor(ctx, '700', ''),
  );
}
