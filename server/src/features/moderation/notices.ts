import { openingOf } from '@vitrine/domain/core/wording';
import { targetNoun } from '@vitrine/domain/safety/moderation';
import type { StoredReport } from './report_repository.ts';

export const UNSTATED_REASON = "It was reported, and found to break the community's rules.";

/** Enough for its author to know which one is meant: post “Mail day”. */
export function describeTarget({ targetKind, title, text }: StoredReport): string {
  const quoted = openingOf(title || text);
  return targetNoun(targetKind) + (quoted && ` “${quoted}”`);
}
