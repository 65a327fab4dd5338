import type { Item } from '@vitrine/domain/collections/items';
import { LRUCache } from 'lru-cache';
import type { Context } from '#platform/context.ts';
import { signingDay } from '#platform/http/media_urls.ts';
import { defineResource } from '#platform/resources.ts';
import { itemVersions, shownItems } from './page_repository.ts';
import { itemView } from './views.ts';

const ID_LENGTH = 36;
/** In characters of JSON: about 20,000 ordinary items. */
const CAPACITY = 12_000_000;

const views = defineResource(
  () =>
    new LRUCache<string, Item>({ maxSize: CAPACITY, sizeCalculation: (item) => JSON.stringify(item).length }),
);

/**
 * Items that have passed an access check, in the order of `ids`. Their versions are read on every call, and only a
 * view of that very version is reused, so none can be stale.
 */
export async function viewItems(
  ctx: Context,
  ownerId: string,
  viewerId: string | null,
  ids: string[],
): Promise<Item[]> {
  if (ctx.pending) throw new Error('Inside a transaction, a row can change and keep its version.');
  const asOwner = viewerId === ownerId;
  const visitorId = asOwner ? null : viewerId;
  const audience = `${asOwner} ${signingDay(ctx)} `;
  const found = new Map<string, Item | undefined>();
  for (const version of await itemVersions(ctx.db, ids, visitorId))
    found.set(version.slice(0, ID_LENGTH), views(ctx).get(audience + version));
  for (const row of await shownItems(
    ctx.db,
    ids.filter((id) => !found.get(id)),
    visitorId,
  )) {
    const item = Object.freeze(itemView(ctx, asOwner ? ownerId : null, row));
    views(ctx).set(audience + row.version, item);
    found.set(row.id, item);
  }
  return ids.flatMap((id) => found.get(id) ?? []);
}
