import { groupOf, numberLabel } from '@vitrine/domain/collections/item_fields';
import { conditionText, priceOf, type Item } from '@vitrine/domain/collections/items';
import { formatMoney } from '@vitrine/domain/core/money';
import { html, type Markup } from './markup.ts';
import { pageLink, photoLink, type Address } from './parts.ts';
import { photoIdsIn } from './subjects.ts';

/** What a page knows that its items do not. */
export interface Showing {
  currency: string;
  key?: string;
}

const IN_FIRST_SCREEN = 6;

export const itemAddress = ({ id }: { id: string }, key?: string): Address => ({ kind: 'item', id, key });

/** `place` is how many pictures come before it on the page. */
export function thumbnail(address: Address, photoId: string, place: number, alt = ''): Markup {
  const timing = place < IN_FIRST_SCREEN ? html`fetchpriority="high"` : html`loading="lazy"`;
  return html`<img class="art" alt="${alt}" ${timing} src="${photoLink(address, photoId, 'thumb')}" />`;
}

/** Stands in for a photo. `look` is a kind, or "missing". */
export function placard(look: string, number: string | undefined, words: string | undefined): Markup {
  return html`<span class="art ${look}">${number && html`<strong>${number}</strong> `}${words}</span>`;
}

export function priceText(item: Item, currency: string): string {
  const cents = priceOf(item);
  return cents === null ? '' : formatMoney(cents, currency);
}

/** `name` is for where no words stand beside it. */
function art(item: Item, key: string | undefined, place: number, name?: string): Markup {
  const [photoId] = photoIdsIn(item.photoUrls);
  if (photoId) return thumbnail(itemAddress(item, key), photoId, place, name);
  return placard(item.category, numberLabel(item.details), name ?? groupOf(item.details) ?? item.title);
}

/** An item in a binder or a showcase: its art, and its price if it has one. */
export function sleeve(item: Item, { currency, key }: Showing, place: number): Markup {
  const price = priceText(item, currency);
  return html`<li>
    <a href="${pageLink(itemAddress(item, key))}"
      >${art(item, key, place, item.title)}${price && html`<small>${price}</small>`}</a
    >
  </li>`;
}

export function pieceList(items: Item[], look: string, { currency, key }: Showing): Markup {
  const cells = items.map((item, place) => {
    const caption = [conditionText(item) ?? item.year, item.quantity > 1 && `×${item.quantity}`];
    const price = priceText(item, currency);
    return html`<li>
      <a class="piece" href="${pageLink(itemAddress(item, key))}"
        >${art(item, key, place)}<span
          ><b>${item.title}</b><small>${caption.filter(Boolean).join(' · ')}</small></span
        >${price && html`<span class="badge strong">${price}</span>`}</a
      >
    </li>`;
  });
  return html`<ul class="${look}">
    ${cells}
  </ul>`;
}
