import type { Category } from '../core/categories.ts';
import { CONDITION_LABELS, type Condition } from './conditions.ts';
import type { Details } from './item_fields.ts';

/** What players of card games call each condition. The importer reads them the same way. */
export const PLAYED_CONDITIONS: Partial<Record<Condition, string>> = {
  near_mint: 'NM',
  good: 'LP',
  fair: 'MP',
  poor: 'HP',
};

const SPORT =
  /\b(sports?|(base|basket|foot)ball|soccer|hockey|cricket|rugby|golf|tennis|boxing|wrestling|racing|nba|nfl|nhl|mlb|ufc|wwe|f1)\b/i;

export interface Kinded {
  category?: Category | null;
  details?: Details;
}

/** Nobody plays with a sports card. */
export function playedCondition(condition: Condition, { category, details }: Kinded): string | undefined {
  const isGameCard = category === 'trading_cards' && !details?.team && !SPORT.test(details?.game ?? '');
  return isGameCard ? PLAYED_CONDITIONS[condition] : undefined;
}

/** "Good (LP)" for a game card, and "Good" for anything else. */
export function conditionLabel(condition: Condition, piece: Kinded): string {
  const played = playedCondition(condition, piece);
  return played ? `${CONDITION_LABELS[condition]} (${played})` : CONDITION_LABELS[condition];
}
