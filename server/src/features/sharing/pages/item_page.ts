import { DETAIL_KEYS, DETAIL_LABELS, numberLabel } from '@vitrine/domain/collections/item_fields';
import type { Item } from '@vitrine/domain/collections/items';
import { pageOfPocket, pocketLabel } from '@vitrine/domain/collections/pocket_rules';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { RARITY_LABELS, rarityOf, type Reactions } from '@vitrine/domain/social/sharing';
import { getCollection, getItem } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { getReactions } from '../reaction_service.ts';
import type { PublicPage } from './document.ts';
import { html, type Content, type Markup } from './markup.ts';
import { ownerLink, pageLink, photoLink, type Address } from './parts.ts';
import { itemSubject, outsider, photoIdsIn, type Subject } from './subjects.ts';
import { placard, priceText } from './pieces.ts';

function photos(item: Item, subject: Subject): Markup {
  const [first, ...more] = photoIdsIn(item.photoUrls).map(
    (photoId, index) =>
      html`<a href="${photoLink(subject, photoId, 'large')}"
        ><img
          class="${index > 0 && 'art'}"
          fetchpriority="${index === 0 ? 'high' : 'low'}"
          alt="${item.title}, photo ${index + 1}"
          src="${photoLink(subject, photoId, index === 0 ? 'medium' : 'thumb')}"
      /></a>`,
  );
  return html`<div class="stack stage">
    ${first ?? placard(item.category, numberLabel(item.details), item.title)}${more.length > 0 && html`<div class="more-photos">${more}</div>`}
  </div>`;
}

function offer(item: Item, currency: string): Content {
  const { listing } = item;
  const price = priceText(item, currency);
  if (!price) return null;
  const action = listing
    ? html`<a class="button primary" href="/app/listings/${listing.id}"
        >${listing.type === 'auction' ? 'Bid in the app' : 'Buy in the app'}</a
      >`
    : html`<span class="muted">Asking price</span>`;
  return html`<p class="row"><span class="price">${price}</span>${action}</p>`;
}

function factList(item: Item, { likeCount, rarityVotes }: Reactions): Markup {
  const rarity = rarityVotes && rarityOf(rarityVotes);
  const facts: [string, Content][] = [
    ...DETAIL_KEYS.map((key): [string, Content] => [DETAIL_LABELS[key], item.details[key]]),
    ['Quantity', item.quantity > 1 && item.quantity],
    ['Rarity, by vote', rarity && RARITY_LABELS[rarity]],
    ['Likes', likeCount],
  ];
  return html`<dl>
    ${facts.map(([label, value]) =>
      value
        ? html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`
        : null,
    )}
  </dl>`;
}

export async function itemPage(ctx: Context, id: string, { key }: PublicPageQuery): Promise<PublicPage> {
  const scope = outsider(key);
  const item = await getItem(ctx, scope, id);
  const [collection, reactions] = await Promise.all([
    getCollection(ctx, scope, item.collectionId),
    getReactions(ctx, scope, id),
  ]);
  const subject = itemSubject(item, collection, key);
  const home: Address = { kind: 'collection', id: collection.id, key: subject.key };
  const pocket = item.pocket ?? 0;
  const page = String(pageOfPocket(pocket, collection.pocketsPerPage));
  const content = html`<div class="stack split ${item.category}">
    ${photos(item, subject)}
    <div class="stack">
      <div class="stack tight">
        <h1>${item.title}</h1>
        <p class="muted">${subject.facts}</p>
        <p>In <a href="${pageLink(home)}">${collection.name}</a>, by ${ownerLink(collection.owner)}</p>
        <p class="small">
          <a href="${pageLink(home, { view: 'binder', page })}"
            >On ${pocketLabel(pocket, collection.pocketsPerPage)}</a
          >
        </p>
      </div>
      ${offer(item, ctx.config.CURRENCY)}${factList(item, reactions)}
      ${item.notes && html`<p class="prose">${item.notes}</p>`}
      <p class="row">
        ${item.tags.map((tag) => html`<a class="chip" href="${pageLink(home, { tag })}">#${tag}</a>`)}
      </p>
    </div>
  </div>`;
  return { subject, content };
}
