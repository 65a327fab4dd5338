import type { Collection } from '@vitrine/domain/collections/collections';
import { CATEGORY_LABELS } from '@vitrine/domain/core/categories';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { formatCount } from '@vitrine/domain/core/wording';
import { getFavourites, listCollectionsOf } from '#features/collections/public.ts';
import { getPerson } from '#features/people/public.ts';
import type { Context } from '#platform/context.ts';
import { setsAndWants } from './collecting.ts';
import type { PublicPage } from './document.ts';
import { html, type Markup } from './markup.ts';
import { avatar, folded, followButton, modeBadge, notice, pageLink, pageTurner, showcase } from './parts.ts';
import { placard, sleeve, thumbnail } from './pieces.ts';
import { setPage } from './set_page.ts';
import { collectionSubject, coverPhotoIds, outsider, userSubject } from './subjects.ts';

/** Fewer than a page of items, since each can hold four photos. */
const COLLECTIONS_PER_PAGE = 12;

function collectionTile(collection: Collection, place: number): Markup {
  const subject = collectionSubject(collection);
  const { category, title, facts } = subject;
  const photos = coverPhotoIds(collection).map((photoId) => thumbnail(subject, photoId, place));
  const cover = photos.length > 0 ? photos : placard(category, undefined, CATEGORY_LABELS[category]);
  return html`<li>
    <a class="tile ${category}" href="${pageLink(subject)}"
      ><span class="cover ${photos.length > 1 && 'mosaic'}">${cover}</span><b>${title}</b
      ><small>${facts}</small>${modeBadge(collection.mode)}</a
    >
  </li>`;
}

export async function userPage(ctx: Context, id: string, query: PublicPageQuery): Promise<PublicPage> {
  if (query.set) return setPage(ctx, id, query);
  const { cursor } = query;
  const person = await getPerson(ctx, null, id);
  const [{ items, nextCursor }, favourites, collecting] = await Promise.all([
    listCollectionsOf(ctx, outsider(), id, { cursor, limit: COLLECTIONS_PER_PAGE }),
    cursor ? [] : getFavourites(ctx, outsider(), id),
    setsAndWants(ctx, id),
  ]);
  const subject = userSubject(person, items);
  const sleeves = favourites.map((item, place) => sleeve(item, { currency: ctx.config.CURRENCY }, place));
  const tiles = items.map((collection, place) => collectionTile(collection, sleeves.length + place));
  const content = showcase({
    heading: html`<div class="byline large">
        ${avatar(person)}
        <div>
          <h1>${person.displayName}</h1>
          <p class="muted small">
            @${person.handle}<br />${subject.facts} · ${formatCount(person.followingCount)} following
          </p>
        </div>
      </div>
      ${folded(person.bio)}`,
    pieces: [
      sleeves.length > 0 &&
        html`<ul class="sheet favourites" aria-label="Favourite pieces">
          ${sleeves}
        </ul>`,
      tiles.length > 0
        ? html`<ul class="tiles">
            ${tiles}
          </ul>`
        : notice('No public collections yet', 'Follow this collector in the app to see what they share.'),
      pageTurner(subject, { cursor }, nextCursor),
    ],
    about: [collecting, followButton(subject)],
  });
  return { subject, content };
}
