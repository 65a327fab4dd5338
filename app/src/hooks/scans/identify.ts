import { groupOf, numberLabel, numberOf, type Details } from '@vitrine/domain/collections/item_fields';
import { namingRoutes } from '@vitrine/domain/collections/naming';
import type { Suggestion } from '@vitrine/domain/collections/suggestion';
import { turnQuad, WHOLE_PHOTO } from '@vitrine/domain/collections/quads';
import { scanRoutes, writeOutlines } from '@vitrine/domain/collections/scans';
import { call } from '@/services/api/http';

/** Two at a time, so that answers come in order and a browser keeps connections for pictures. */
const lanes = [Promise.resolve(), Promise.resolve()] as Promise<unknown>[];

export interface NamedPhoto {
  /** Another than was asked about, if the piece lay turned. */
  url: string;
  suggestions: Suggestion[];
}

async function identifyNow(url: string): Promise<NamedPhoto> {
  const { suggestions, turns } = await call(namingRoutes.identify, { body: { url } });
  if (turns === 0) return { url, suggestions };
  const outlines = writeOutlines([Array.from({ length: turns }).reduce(turnQuad, WHOLE_PHOTO)]);
  const { cuts } = await call(scanRoutes.scan, { query: { outlines }, body: { url } });
  return { url: cuts[0]?.url ?? url, suggestions };
}

/** Names an uploaded photo, and stands it the right way up. */
export function identifyInTurn(url: string): Promise<NamedPhoto> {
  const named = Promise.resolve(lanes.shift()).then(() => identifyNow(url));
  lanes.push(named.catch(() => undefined));
  return named;
}

/** What tells a piece from others of the same title: "Tides · #7 · Holo". */
export function placeOf({ details }: { details: Details }): string {
  const number = numberOf(details)?.includes('/') ? numberOf(details) : numberLabel(details);
  return [groupOf(details), number, details.variant].filter(Boolean).join(' · ');
}

/** "Star Moth · Tides 5", and then only "Promos 18" for another of that name. */
export function choiceLabel({ title, details }: Suggestion, before: Suggestion | undefined): string {
  const place = [groupOf(details), numberOf(details)?.split('/')[0]].filter(Boolean).join(' ');
  return place && title === before?.title ? place : [title, place].filter(Boolean).join(' · ');
}
