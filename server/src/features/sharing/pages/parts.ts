import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { MODE_LABELS, publicPath, type Mode } from '@vitrine/domain/collections/collections';
import type { PhotoSize } from '@vitrine/domain/core/media';
import { publicPageRoutes, type PageKind, type PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { fillPath } from '@vitrine/domain/core/route';
import { html, type Content, type Markup } from './markup.ts';

/** Enough to find a public page. */
export interface Address {
  kind: PageKind;
  id: string;
  key?: string;
}

export function withQuery(path: string, query: PublicPageQuery): string {
  const search = new URLSearchParams(
    Object.entries(query).filter((entry): entry is [string, string] => Boolean(entry[1])),
  );
  return search.size > 0 ? `${path}?${search}` : path;
}

export function pageLink({ kind, id, key }: Address, query: PublicPageQuery = {}): string {
  return withQuery(publicPath(kind, id), { ...query, key });
}

export function photoLink({ kind, id, key }: Address, photoId: string, size: PhotoSize): string {
  return withQuery(fillPath(publicPageRoutes[kind].photo.path, { id, photoId, size }), { key });
}

export function modeBadge(mode: Mode): Markup {
  return html`<span class="badge ${mode === 'for_sale' && 'strong'}">${MODE_LABELS[mode]}</span>`;
}

export function ownerLink({ id, handle }: { id: string; handle: string }): Markup {
  return html`<a href="${pageLink({ kind: 'user', id })}">@${handle}</a>`;
}

export interface Pictured extends Address {
  category: Category;
  photoIds: string[];
  /** Shown when there is no photo, in place of the kind's name. */
  placard?: string;
}

/** One photo, a mosaic of several, or the kind's name. The text beside it says what it shows. */
export function picture(pictured: Pictured, urgent = false): Markup {
  const timing = urgent ? html`fetchpriority="high"` : html`loading="lazy"`;
  const photos = pictured.photoIds.map(
    (photoId) => html`<img alt="" ${timing} src="${photoLink(pictured, photoId, 'thumb')}" />`,
  );
  return html`<div class="picture ${photos.length > 1 && 'mosaic'}">
    ${photos.length > 0 ? photos : html`<span>${pictured.placard || CATEGORY_LABELS[pictured.category]}</span>`}
  </div>`;
}

export interface Tile extends Pictured {
  title: string;
  caption: string;
  badge: Content;
}

const TILES_IN_FIRST_SCREEN = 4;

export function tileGrid(tiles: Tile[]): Markup {
  const cells = tiles.map(
    (tile, index) =>
      html`<li>
        <a class="tile ${tile.category}" href="${pageLink(tile)}"
          >${picture(tile, index < TILES_IN_FIRST_SCREEN)}<b>${tile.title}</b
          ><small>${tile.caption}</small>${tile.badge}</a
        >
      </li>`,
  );
  return html`<ul class="tiles">
    ${cells}
  </ul>`;
}

export function pageTurner(address: Address, query: PublicPageQuery, nextCursor: string | null): Content {
  if (!query.cursor && !nextCursor) return null;
  const turn = (label: string, cursor?: string): Markup =>
    html`<a class="button" href="${pageLink(address, { ...query, cursor })}">${label}</a>`;
  return html`<nav class="row" aria-label="Pages">
    ${query.cursor && turn('First page')}${nextCursor && turn('Next page', nextCursor)}
  </nav>`;
}

export function notice(title: string, message: string): Markup {
  return html`<div class="stack tight notice">
    <h2>${title}</h2>
    <p class="muted">${message}</p>
  </div>`;
}
