import type { Line } from '../lines.ts';
import { TEAM_WORDS, TRADE_WORDS } from './sports_words.ts';
import {
  areOfOneSize,
  asTitle,
  bestFirst,
  isWordy,
  joined,
  oneOf,
  withRowsJoined,
  type Printed,
} from './words.ts';

const makerOf = oneOf(
  'Topps, Topps Chrome, Panini, Donruss, Bowman, Fleer, Upper Deck, Prizm, Optic, Mosaic, Chrome',
);
const POSITION = /\s+[|·•-]?\s*(C|P|G|F|D|QB|RB|WR|TE|LW|RW|SS|OF|[123]B|PG|SG|SF|PF|RC)$/;

const wordsOf = ({ text }: Line): string[] => text.toLowerCase().match(/[\p{L}'’.-]+/gu) ?? [];

function shareIn(line: Line, known: ReadonlySet<string>): number {
  return wordsOf(line).filter((word) => known.has(word)).length / Math.max(1, wordsOf(line).length);
}

const isFurniture = (line: Line): boolean =>
  Boolean(makerOf(line.text)) || shareIn(line, TRADE_WORDS) >= 0.5 || shareIn(line, TEAM_WORDS) > 0.6;

export function isSportsCard(lines: readonly Line[]): boolean {
  return lines.some(
    (line) => makerOf(line.text) ?? (wordsOf(line).length > 1 && shareIn(line, TEAM_WORDS) === 1),
  );
}

/** A first name is often set above the last. */
function stackedNames(lines: readonly Line[]): Line[] {
  const single = lines.filter((line) => wordsOf(line).length === 1);
  return single.flatMap((upper, at) => {
    const lower = single[at + 1];
    if (!lower || lower.left > upper.right || upper.left > lower.right) return [];
    const reach = areOfOneSize(upper, lower) ? 0.8 : 0.6;
    return lower.y - upper.y < reach * (upper.height + lower.height) ? [joined(upper, lower)] : [];
  });
}

function looksLikeAPerson(text: string): boolean {
  return /^\p{Lu}[\p{L}'’.-]+( \p{L}[\p{L}'’.-]+){1,2}$/u.test(text);
}

/** The player is two or three clear words, most often low on the card, that name no team or product. */
export function readSportsCard(lines: readonly Line[]): Printed {
  const words = withRowsJoined(lines.filter((line) => !isFurniture(line)))
    .map((line) => ({ ...line, text: line.text.replace(POSITION, '') }))
    .filter(isWordy);
  const worthOf = ({ text, confidence, y, height }: Line): number =>
    (looksLikeAPerson(text) ? 3 : 1) * confidence ** 4 * (y > 0.65 ? 2 : 1) * height ** 0.3;
  const names = bestFirst([...stackedNames(words), ...words], worthOf).map(({ text }) => asTitle(text));
  return { category: 'trading_cards', names, details: { player: names.slice(0, 1).find(looksLikeAPerson) } };
}
