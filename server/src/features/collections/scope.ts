import type { ViewQuery } from '@vitrine/domain/collections/collections';
import type { Viewer } from '#platform/http/viewer.ts';

/** Who is looking, and how they came. */
export interface Scope {
  viewerId: string | null;
  /** The link key that they brought. */
  key?: string;
  /** For search, profiles and shelves, where link-only collections never appear to others. */
  listed?: boolean;
}

/** For a collection that is opened by its id, by a read that does not know `listed`. */
export type DirectScope = Pick<Scope, 'viewerId' | 'key'> & { listed?: undefined };

export function scopeOf(viewer: Viewer | null, query: ViewQuery = {}): DirectScope {
  return { viewerId: query.as === 'visitor' ? null : (viewer?.id ?? null), key: query.key };
}
