import type { Quad } from '@vitrine/domain/collections/quads';
import { LRUCache } from 'lru-cache';
import { damagedPhoto, readStoredPhoto } from '#features/media/public.ts';
import { MINUTE } from '#platform/clock.ts';
import type { Context } from '#platform/context.ts';
import { found } from '#platform/http/errors.ts';
import { defineResource } from '#platform/resources.ts';
import { readBarcode, type AskedBytes } from '../scan_service.ts';
import { textReaders } from '../workers.ts';
import { cluesIn, withBarcode, type Clues } from './clues/clues.ts';
import { pageOf } from './recent_pages.ts';

export interface PhotoClues {
  clues: Clues;
  turns: number;
}

/** `alone` gives a picture of only this piece, in which to look for a barcode. */
export async function readClues(
  ctx: Context,
  userId: string,
  { outline, ...photo }: AskedBytes & { outline?: Quad },
  alone = async (): Promise<AskedBytes> => photo,
): Promise<PhotoClues> {
  const reading = await textReaders(ctx, userId, 'readPiece', { bytes: photo.bytes, outline });
  if (!reading) throw damagedPhoto(photo.file);
  const clues = cluesIn(reading.lines);
  const isCard = clues.category === 'trading_cards' && (clues.isKindKnown || outline);
  const barcode = isCard ? null : await readBarcode(ctx, userId, await alone());
  return { clues: barcode ? withBarcode(clues, barcode) : clues, turns: reading.turns };
}

const recent = defineResource(
  () => new LRUCache<string, Promise<PhotoClues>>({ max: 2000, ttl: 10 * MINUTE, ttlAutopurge: true }),
  (cache) => cache.clear(),
);

/** It checks no access. */
export function cluesOfPhoto(ctx: Context, userId: string, mediaId: string): Promise<PhotoClues> {
  const stored = async (): Promise<AskedBytes> => ({
    bytes: found(await readStoredPhoto(ctx, mediaId, 'large'), 'photo'),
  });
  async function read(): Promise<PhotoClues> {
    const page = pageOf(ctx, mediaId);
    const photo = page ? { bytes: page.bytes, outline: page.outlines.get(mediaId) } : await stored();
    return readClues(ctx, userId, photo, stored);
  }
  const reading = recent(ctx).get(mediaId) ?? read();
  recent(ctx).set(mediaId, reading);
  reading.catch(() => recent(ctx).delete(mediaId));
  return reading;
}
