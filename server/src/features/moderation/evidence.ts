import type { TargetKind } from '@vitrine/domain/safety/moderation';
import { countOf } from '@vitrine/domain/core/wording';
import type { Context } from '#platform/context.ts';
import { getMessage } from '#features/chat/public.ts';
import { getCollection, getItem } from '#features/collections/public.ts';
import { getListing } from '#features/listings/public.ts';
import { getLive } from '#features/live/public.ts';
import { getPerson } from '#features/people/public.ts';
import { getPost } from '#features/posts/public.ts';
import { getStory } from '#features/stories/public.ts';

interface Evidence {
  authorId: string;
  title?: string;
  lines?: (string | null | undefined)[];
  urls?: (string | null)[];
}

type Reader = (ctx: Context, reporter: { viewerId: string; key?: string }, id: string) => Promise<Evidence>;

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

/** Each reads as the reporter, so what they may not see answers 404 and never reaches a moderator. */
export const READ_EVIDENCE: Record<TargetKind, Reader> = {
  async user(ctx, { viewerId }, id) {
    const { displayName, bio, avatarUrl } = await getPerson(ctx, viewerId, id);
    return { authorId: id, title: displayName, lines: [bio], urls: [avatarUrl] };
  },
  async collection(ctx, reporter, id) {
    const collection = await getCollection(ctx, reporter, id);
    return {
      authorId: collection.ownerId,
      title: collection.name,
      lines: [collection.description, countOf(collection.itemCount, 'item')],
      urls: [collection.coverUrl, ...collection.mosaicUrls],
    };
  },
  async item(ctx, reporter, id) {
    const item = await getItem(ctx, reporter, id);
    return { authorId: item.ownerId, ...pieceEvidence(item) };
  },
  async listing(ctx, { viewerId }, id) {
    const listing = await getListing(ctx, viewerId, id);
    return { authorId: listing.sellerId, ...pieceEvidence(listing) };
  },
  async post(ctx, { viewerId }, id) {
    const { authorId, caption, taggedItems, media } = await getPost(ctx, viewerId, id);
    const lines = [caption, ...taggedItems.map((item) => item.title)];
    return { authorId, lines, urls: media.map((file) => file.url) };
  },
  async story(ctx, { viewerId }, id) {
    const { authorId, mediaUrl } = await getStory(ctx, viewerId, id);
    return { authorId, urls: [mediaUrl] };
  },
  async live(ctx, { viewerId }, id) {
    const { hostId, title } = await getLive(ctx, viewerId, id);
    return { authorId: hostId, title };
  },
  async message(ctx, { viewerId }, id) {
    const { senderId, text, imageUrl, card } = await getMessage(ctx, viewerId, id);
    return { authorId: senderId, lines: [text, card?.title], urls: [imageUrl, ...(card?.photoUrls ?? [])] };
  },
};
