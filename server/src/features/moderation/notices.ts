import { targetNoun } from '@vitrine/domain/safety/moderation';
import type { StoredReport } from './report_repository.ts';

const QUOTED_CHARACTERS = 60;

export const UNSTATED_REASON = "It was reported, and found to break the community's rules.";

/** Enough for its author to know which one is meant: post “Mail day”. */
export function describeTarget({ targetKind, title, text }: StoredReport): string {
  const words = [...(title || text).replace(/\s+/g, ' ')];
  const quoted = words.slice(0, QUOTED_CHARACTERS).join('') + (words.length > QUOTED_CHARACTERS ? '…' : '');
  return targetNoun(targetKind) + (quoted && ` “${quoted}”`);
}
