import { parseBarcode } from '@vitrine/domain/collections/barcodes';
import { nameKey } from '@vitrine/domain/collections/identity_keys';
import type { Line } from '../lines.ts';
import { isBoxedFigure, readBoxedFigure } from './boxed_figure.ts';
import { footerOf, possibleCodesIn, setMarkIn } from './card_number.ts';
import { isComic, readComic } from './comic.ts';
import { gameIn, isGameCard, readGameCard } from './game_card.ts';
import { readSlab } from './slab.ts';
import { isSportsCard, readSportsCard } from './sports_card.ts';
import { asTitle, bestFirst, isWordy, withoutBlanks, type Printed } from './words.ts';

const MOST_NAMES = 5;
const LEAST_CONFIDENCE = 0.5;

export interface Clues extends Printed {
  /** False where nothing marked the piece as of its kind, so that it may be of any. */
  isKindKnown: boolean;
  isNameClear: boolean;
  /** The set's code, where it is printed in a way that leaves no doubt. */
  code?: string;
  barcode?: string;
  possibleCodes: string[];
  footer: string[];
  /** Every line, as a key. */
  keys: string[];
  isOtherScript: boolean;
}

function readByKind(lines: readonly Line[]): Printed | undefined {
  const slab = readSlab(lines);
  if (slab) return slab;
  if (isBoxedFigure(lines)) return readBoxedFigure(lines);
  if (gameIn(lines)) return readGameCard(lines);
  if (isSportsCard(lines)) return readSportsCard(lines);
  if (isComic(lines)) return readComic(lines);
  return isGameCard(lines) ? readGameCard(lines) : undefined;
}

function readByLayout(lines: readonly Line[]): Printed {
  const words = lines.filter(isWordy);
  const isMasthead = ({ y, height, left, right }: Line): boolean =>
    y < 0.4 && height > 0.11 && right - left > 0.55;
  if (words.length > 2 && words.some(isMasthead)) return readComic(lines);
  const isNamedLow = readSportsCard(words.filter(({ y }) => y > 0.65)).details.player;
  return isNamedLow && words.length < 9 ? readSportsCard(lines) : readGameCard(lines);
}

/** The model makes Chinese characters, or nothing clear, of the scripts that it does not know. */
function isOtherScript(lines: readonly Line[]): boolean {
  const count = (pattern: RegExp, among: readonly Line[]): number =>
    among.reduce((sum, { text }) => sum + (text.match(pattern)?.join('').length ?? 0), 0);
  const clear = count(
    /\p{Script=Latin}{3,}/gu,
    lines.filter(({ confidence }) => confidence > 0.8),
  );
  return (
    clear < 3 ||
    count(/[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu, lines) > Math.max(8, clear / 2)
  );
}

export function cluesIn(read: readonly Line[]): Clues {
  const lines = read.filter(({ confidence }) => confidence >= LEAST_CONFIDENCE);
  const known = readByKind(lines);
  const printed = known ?? readByLayout(lines);
  const isHeading = (line: Line): boolean =>
    isWordy(line) &&
    line.confidence > 0.85 &&
    /^\p{Lu}\S*( \S+){0,4}$/u.test(line.text) &&
    !line.text.endsWith('.');
  const headings = bestFirst(lines.filter(isHeading), ({ height }) => height).map(({ text }) =>
    asTitle(text),
  );
  const onCard = printed.category === 'trading_cards' && !printed.details.player ? lines : [];
  return {
    ...printed,
    names: [...new Set([...printed.names, ...headings])].slice(0, MOST_NAMES),
    details: withoutBlanks(printed.details),
    isKindKnown: known !== undefined,
    isNameClear: lines.some(
      ({ text, confidence }) =>
        confidence > 0.9 && nameKey(text).includes(nameKey(printed.names[0]).slice(0, 4)),
    ),
    code: setMarkIn(onCard).code,
    possibleCodes: possibleCodesIn(onCard),
    footer: footerOf(onCard).map(({ text }) => text),
    keys: lines.map(({ text }) => nameKey(text)),
    isOtherScript: isOtherScript(read),
  };
}

/** On a UPC, five more digits are a comic's issue, cover and printing. On a book's code they are its price. */
export function withBarcode(clues: Clues, barcode: string): Clues {
  const { main = '', addOn = '' } = parseBarcode(barcode) ?? {};
  if (addOn.length < 5 || !main.startsWith('0')) return { ...clues, barcode };
  const details = {
    series: clues.names[0],
    publisher: clues.details.publisher,
    issue: String(Number(addOn.slice(0, 3))),
  };
  return { ...clues, barcode, details, category: 'comics', isKindKnown: true };
}

/** Whether the head and foot of a piece are enough to go on, or the rest must be read too. */
export function stripsSuffice(strips: readonly Line[]): boolean {
  const { category, details, grade, isKindKnown } = cluesIn(strips);
  const { names } = readGameCard(strips);
  // This game prints its number beside the art.
  if (details.game === 'Yu-Gi-Oh!' || details.player || grade) return false;
  return category === 'trading_cards' && (names.length > 0 || (isKindKnown && isOtherScript(strips)));
}
