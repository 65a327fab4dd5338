import type { Collection } from '@vitrine/domain/collections/collections';
import type { PublicPageQuery } from '@vitrine/domain/social/public_pages';
import { countOf } from '@vitrine/domain/core/wording';
import { findInCollection, getCollection } from '#features/collections/public.ts';
import type { Context } from '#platform/context.ts';
import { binderSpread } from './binder.ts';
import { setsAndWants } from './collecting.ts';
import { publicView, type PublicView } from './collection_view.ts';
import type { PublicPage } from './document.ts';
import { html, type Content, type Markup } from './markup.ts';
import {
  avatar,
  folded,
  followButton,
  notice,
  pageLink,
  pageTurner,
  showcase,
  type Address,
} from './parts.ts';
import { pieceList } from './pieces.ts';
import { collectionSubject, narrowedSubject, outsider } from './subjects.ts';

const TILES_PER_PAGE = 24;

function searchForm({ kind, id, key }: Address, { q, page, ...view }: PublicPageQuery): Markup {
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

async function pieces(
  ctx: Context,
  collection: Collection,
  address: Address,
  { view, page, ordering, asked }: PublicView,
  cursor: string | undefined,
): Promise<Content> {
  const showing = { currency: ctx.config.CURRENCY, key: address.key };
  if (view === 'binder')
    return binderSpread(ctx, collection, page, showing, (to) =>
      pageLink(address, { ...asked, page: String(to) }),
    );
  const { q, tag } = asked;
  const query = { q, tag, ...ordering, cursor, limit: TILES_PER_PAGE };
  const { items, nextCursor } = await findInCollection(ctx, outsider(address.key), collection.id, query);
  const narrowing = [q && `Matching “${q}”`, tag && `Tagged #${tag}`].filter(Boolean).join(' · ');
  const empty = narrowing
    ? notice('Nothing matches', 'Try other words, or show everything.')
    : notice('Nothing here yet', 'Follow this collection in the app to see what arrives.');
  return [
    narrowing &&
      html`<p class="row">
        <strong>${narrowing}</strong><a href="${pageLink(address)}">Show everything</a>
      </p>`,
    items.length > 0
      ? pieceList(items, `${view === 'list' ? 'rows' : 'pieces'} of-${collection.category}`, showing)
      : empty,
    pageTurner(address, { ...asked, cursor }, nextCursor),
  ];
}

export async function collectionPage(ctx: Context, id: string, query: PublicPageQuery): Promise<PublicPage> {
  const collection = await getCollection(ctx, outsider(query.key), id);
  const { owner, itemCount, pieceCount, followerCount } = collection;
  const subject = collectionSubject(collection, query.key);
  const view = publicView(collection, query);
  const [shown, collecting] = await Promise.all([
    pieces(ctx, collection, subject, view, query.cursor),
    setsAndWants(ctx, owner.id, collection, subject.key),
  ]);
  const facts = [
    subject.badge,
    subject.facts,
    pieceCount > itemCount && countOf(pieceCount, 'piece'),
    followerCount > 0 && countOf(followerCount, 'follower'),
  ];
  const description = folded(collection.description);
  const search = itemCount > 0 && searchForm(subject, view.asked);
  // On a phone, nobody would find these under a long grid.
  const runsLong = view.view !== 'binder' && itemCount > TILES_PER_PAGE / 2;
  const content = showcase({
    heading: html`<h1>${collection.name}</h1>
      <a class="byline plain" href="${pageLink({ kind: 'user', id: owner.id })}">
        ${avatar(owner)}
        <span
          ><strong>@${owner.handle}</strong
          ><small class="muted">${facts.filter(Boolean).join(' · ')}</small></span
        > </a
      >${runsLong && [description, search]}`,
    pieces: shown,
    about: [!runsLong && description, collecting, followButton(subject), !runsLong && search],
  });
  return {
    subject: await narrowedSubject(ctx, subject, query.tag),
    view: { ...view.asked, q: undefined },
    content,
  };
}
