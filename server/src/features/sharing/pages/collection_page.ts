import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import { conditionText, type Item } from '@vitrine/domain/collections/items';
import { ItemSort, SortOrder, SORTS, type ItemQuery } from '@vitrine/domain/collections/item_search';
import { formatMoney } from '@vitrine/domain/core/money';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { countOf } from '@vitrine/domain/core/wording';
import { findInCollection, getCollection } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import type { PublicPage } from './document.ts';
import { html, type Markup } from './markup.ts';
import {
  modeBadge,
  notice,
  ownerLink,
  pageLink,
  pageTurner,
  picture,
  tileGrid,
  type Address,
  type Tile,
} from './parts.ts';
import { collectionSubject, narrowedSubject, outsider, photoIdsIn } from './subjects.ts';

const TILES_PER_PAGE = 24;

function itemTile(item: Item, currency: string, key?: string): Tile {
  const cents = item.listing?.priceCents ?? item.askingPriceCents;
  return {
    kind: 'item',
    id: item.id,
    key,
    category: item.category,
    photoIds: photoIdsIn(item.photoUrls).slice(0, 1),
    placard: [groupOf(item.details), numberLabel(item.details)].filter(Boolean).join(' '),
    title: item.title,
    caption: [conditionText(item), item.year, item.quantity > 1 && `×${item.quantity}`]
      .filter(Boolean)
      .join(' · '),
    badge: cents !== null && html`<span class="badge strong">${formatMoney(cents, currency)}</span>`,
  };
}

function searchForm({ kind, id, key }: Address, { q, ...view }: PublicPageQuery): Markup {
  const kept = Object.entries({ ...view, key }).map(
    ([name, value]) => value && html`<input type="hidden" name="${name}" value="${value}" />`,
  );
  return html`<form role="search" action="${pageLink({ kind, id })}">
    ${kept}<input
      type="search"
      name="q"
      value="${q}"
      maxlength="200"
      aria-label="Search this collection"
      placeholder="Search items"
    />
    <button class="button">Search</button>
  </form>`;
}

/** A sort that is unknown, or is by something private, gives way to the usual order. */
function publicView({
  q,
  tag,
  ...asked
}: PublicPageQuery): Pick<PublicPageQuery, 'q' | 'tag'> & Pick<ItemQuery, 'sort' | 'order'> {
  const sort = ItemSort.safeParse(asked.sort ?? 'added').data;
  if (!sort || SORTS[sort].ownerOnly) return { q, tag };
  return { q, tag, sort: asked.sort ? sort : undefined, order: SortOrder.safeParse(asked.order).data };
}

export async function collectionPage(ctx: Context, id: string, query: PublicPageQuery): Promise<PublicPage> {
  const scope = outsider(query.key);
  const view = publicView(query);
  const { cursor } = query;
  const collection = await getCollection(ctx, scope, id);
  const { items, nextCursor } = await findInCollection(ctx, scope, id, {
    ...view,
    cursor,
    limit: TILES_PER_PAGE,
  });
  const subject = collectionSubject(collection, query.key);
  const narrowed = Boolean(view.q || view.tag);
  const empty = narrowed
    ? notice('Nothing matches', 'Try other words, or show everything.')
    : notice('Nothing here yet', 'Follow this collection in the app to see what arrives.');
  const content = html`
    <section class="card">
      ${picture(subject)}
      <div class="stack tight">
        <h1>${collection.name}</h1>
        <p class="row small">${modeBadge(collection.mode)}<span>by ${ownerLink(collection.owner)}</span></p>
        <p class="prose small">${collection.description}</p>
      </div>
    </section>
    <p class="bar small">
      ${subject.facts} · ${countOf(collection.pieceCount, 'piece')} ·
      ${countOf(collection.followerCount, 'follower')}
    </p>
    ${collection.itemCount > 0 && searchForm(subject, view)}
    ${narrowed && html`<p class="row">${view.tag && html`<b>Tagged #${view.tag}</b>`}<a href="${pageLink(subject)}">Show everything</a></p>`}
    ${items.length > 0 ? tileGrid(items.map((item) => itemTile(item, ctx.config.CURRENCY, subject.key))) : empty}
    ${pageTurner(subject, { ...view, cursor }, nextCursor)}
  `;
  return { subject: await narrowedSubject(ctx, subject, view.tag), view: { ...view, q: undefined }, content };
}
