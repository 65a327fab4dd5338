import type { Category } from '@vitrine/domain/categories';
import { CONDITIONS } from '@vitrine/domain/conditions';
import { Collector, ok } from './api_client.ts';
import { drawArtwork } from './artwork.ts';
import { becomeSeller } from './market_client.ts';

const SHELVES: [handle: string, name: string, category: Category, forSale: boolean][] = [
  ['sample_cards', 'Ember set', 'trading_cards', false],
  ['sample_cards', 'Doubles', 'trading_cards', true],
  ['sample_cards', 'Desk shelf', 'vinyl_figures', false],
  ['sample_comics', 'Copper Age keys', 'comics', true],
  ['sample_sports', 'Signed balls', 'sports_memorabilia', false],
  ['sample_vinyl', 'Boxed', 'vinyl_figures', true],
];
const TITLES = [
  'Tide Drifter',
  'Star Courier',
  'Dune Coil',
  'Reef King',
  'Night Wing',
  'Moss Golem',
  'Ash Moth',
  'Iron Owl',
];

/** Fills a local server through its API, and resolves to an address to sign in with. */
export async function addSampleCommunity(origin: string): Promise<string> {
  const people = new Map<string, Collector>();
  for (const [shelf, [handle, name, category, forSale]] of SHELVES.entries()) {
    const owner =
      people.get(handle) ??
      (await becomeSeller(
        await Collector.signUp(origin, handle, { bio: 'Sample data, with generated artwork.' }),
      ));
    people.set(handle, owner);
    const { id } = await owner.addCollection({
      name,
      description: 'Sample data.',
      mode: forSale ? 'for_sale' : 'display_only',
    });
    for (const [index, title] of TITLES.entries()) {
      const url = await owner.addPhoto(await drawArtwork(shelf * 100 + index, category));
      const priceCents = 450 + index * 725;
      const item = await owner.addItem(id, {
        title: `${title} #${index + 1}`,
        category,
        photoUrls: [url],
        condition: CONDITIONS[index % 3],
        year: 1992 + index,
        tags: ['sample'],
        askingPriceCents: priceCents,
        private: { pricePaidCents: 300, valueCents: priceCents },
      });
      if (index === 0)
        await ok(
          owner.post('/posts', {
            caption: `New in ${name}.`,
            media: [{ url, kind: 'photo' }],
            taggedItemIds: [item.id],
          }),
        );
      if (index === 1) await ok(owner.post('/stories', { mediaUrl: url, kind: 'photo' }));
      const terms =
        index % 2
          ? { type: 'auction', startBidCents: priceCents, durationDays: 3 }
          : { type: 'buy_now', priceCents };
      if (forSale && index < 2)
        await ok(owner.post('/listings', { itemId: item.id, shippingCents: 400, ...terms }));
    }
  }
  const [first, ...others] = people.values();
  if (!first) throw new Error('There are no sample shelves.');
  for (const other of others.slice(0, -1)) await ok(first.put(`/users/${other.id}/follow`));
  return `${first.handle}@example.org`;
}
