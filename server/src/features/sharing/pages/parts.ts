import type { UserSummary } from '@vitrine/domain/core/accounts';
import { isLongText } from '@vitrine/domain/core/wording';
import { MODE_LABELS, publicPath, type Mode } from '@vitrine/domain/collections/collections';
import { mediaIdOf, type PhotoSize } from '@vitrine/domain/core/media';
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

export function avatar({ id, handle, avatarUrl }: UserSummary): Markup {
  const photoId = avatarUrl && mediaIdOf(avatarUrl);
  return photoId
    ? html`<img class="avatar" alt="" src="${photoLink({ kind: 'user', id }, photoId, 'thumb')}" />`
    : html`<span class="avatar" aria-hidden="true">${handle.charAt(0).toUpperCase()}</span>`;
}

/** A long text shows two lines until it is pressed. */
export function folded(text: string): Content {
  const prose = html`<span class="prose">${text}</span>`;
  return text && (isLongText(text) ? html`<details><summary>${prose}</summary></details>` : prose);
}

/** The pieces come straight after the heading on a phone, and stand beside all the words in a wide window. */
export function showcase({
  heading,
  pieces,
  about,
}: Record<'heading' | 'pieces' | 'about', Content>): Markup {
  return html`<div class="stack show">
    <div class="stack tight">${heading}</div>
    <div class="stack">${pieces}</div>
    <div class="stack">${about}</div>
  </div>`;
}

const APP_FOLDERS = { collection: 'collections', item: 'items', user: 'users' };

export function appLink({ kind, id, key }: Address, view: PublicPageQuery = {}): string {
  return withQuery(`/app/${APP_FOLDERS[kind]}/${id}`, { ...view, key });
}

export function followButton(address: Address): Markup {
  return html`<a class="button primary" href="${appLink(address)}">Follow in the app</a>`;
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
