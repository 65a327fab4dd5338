import { countOf } from '@vitrine/domain/core/wording';
import { reportable, type Evidence } from '#features/accounts/public.ts';
import { getCollection, getItem } from '#features/collections/public.ts';
import { getListing, takeDownListing } from '#features/listings/public.ts';
import { getPerson } from '#features/people/public.ts';
import { getPost, removePost } from '#features/posts/public.ts';
import { clearProfile, removeCollection, removeItems } from './removal.ts';

function pieceEvidence(piece: {
  title: string;
  notes: string;
  tags: string[];
  details: Record<string, string | undefined>;
  photoUrls: string[];
}): Omit<Evidence, 'authorId'> {
  const facts = [...Object.values(piece.details), ...piece.tags.map((tag) => `#${tag}`)];
  return { title: piece.title, lines: [piece.notes, facts.join(' · ')], urls: piece.photoUrls };
}

/** Other kinds are registered by their own areas. */
export const targets = [
  reportable('user', {
    async read(ctx, { viewerId }, id) {
      const { displayName, bio, avatarUrl } = await getPerson(ctx, viewerId, id);
      return { authorId: id, title: displayName, lines: [bio], urls: [avatarUrl] };
    },
    remove: clearProfile,
  }),
  reportable('collection', {
    async read(ctx, reporter, id) {
      const collection = await getCollection(ctx, reporter, id);
      return {
        authorId: collection.ownerId,
        title: collection.name,
        lines: [collection.description, countOf(collection.itemCount, 'item')],
        urls: [collection.coverUrl, ...collection.mosaicUrls],
      };
    },
    remove: removeCollection,
  }),
  reportable('item', {
    async read(ctx, reporter, id) {
      const item = await getItem(ctx, reporter, id);
      return { authorId: item.ownerId, ...pieceEvidence(item) };
    },
    remove: (ctx, id) => removeItems(ctx, { id }),
  }),
  reportable('listing', {
    async read(ctx, { viewerId }, id) {
      const listing = await getListing(ctx, viewerId, id);
      return { authorId: listing.sellerId, ...pieceEvidence(listing) };
    },
    remove: takeDownListing,
  }),
  reportable('post', {
    async read(ctx, { viewerId }, id) {
      const { authorId, caption, taggedItems, media, pickups } = await getPost(ctx, viewerId, id);
      const pickedUp = pickups?.items ?? [];
      const lines = [caption, pickups?.name, ...[...taggedItems, ...pickedUp].map((item) => item.title)];
      return {
        authorId,
        lines,
        urls: [...media.map((file) => file.url), ...pickedUp.flatMap((item) => item.photoUrls)],
      };
    },
    remove: removePost,
  }),
];
