import type { Collection } from '@vitrine/domain/collections/collections';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { formatCount } from '@vitrine/domain/core/wording';
import { listCollectionsOf } from '#features/collections/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import type { PublicPage } from './document.ts';
import { html } from './markup.ts';
import { modeBadge, notice, pageTurner, photoLink, tileGrid, type Tile } from './parts.ts';
import { collectionSubject, outsider, photoIdsIn, userSubject } from './subjects.ts';

/** Fewer than a page of items, since each can hold four photos. */
const COLLECTIONS_PER_PAGE = 12;

function collectionTile(collection: Collection): Tile {
  const subject = collectionSubject(collection);
  return { ...subject, caption: subject.facts, badge: modeBadge(collection.mode) };
}

export async function userPage(ctx: Context, id: string, { cursor }: PublicPageQuery): Promise<PublicPage> {
  const person = await getPerson(ctx, null, id);
  const { items, nextCursor } = await listCollectionsOf(ctx, outsider(), id, {
    cursor,
    limit: COLLECTIONS_PER_PAGE,
  });
  const subject = userSubject(person, items);
  const [avatarId] = photoIdsIn([person.avatarUrl]);
  const avatar = avatarId
    ? html`<img class="avatar" alt="" src="${photoLink(subject, avatarId, 'thumb')}" />`
    : html`<span class="avatar" aria-hidden="true">${person.handle.charAt(0).toUpperCase()}</span>`;
  const content = html`
    <section class="card">
      ${avatar}
      <div class="stack tight">
        <h1>${person.displayName}</h1>
        <p class="muted small">
          @${person.handle}<br />${subject.facts} · ${formatCount(person.followingCount)} following
        </p>
        <p class="prose">${person.bio}</p>
      </div>
    </section>
    ${items.length > 0 ? tileGrid(items.map(collectionTile)) : notice('No public collections yet', 'Follow this collector in the app to see what they share.')}
    ${pageTurner(subject, { cursor }, nextCursor)}
  `;
  return { subject, content };
}
