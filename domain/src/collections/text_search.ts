import { formatBarcode, parseBarcode } from './barcodes.ts';

const MAX_TERMS = 12;
/** Numbers, codes and short words mean something else when one character differs. */
const WORD_THAT_MAY_HAVE_A_TYPO = /^\p{L}[\p{L}'-]{3,29}$/u;
const WORD_START = '(?:^|[^a-z0-9])';

const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  '’': "'",
  '‘': "'",
};

/** Text as it is searched. The twin of the database's `fold`. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđıςß’‘]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** Pads every run of digits, so that "#2" sorts before "#10". The twin of the database's `natural_key`. */
export function naturalKey(text: string): string {
  return fold(text)
    .replace(/\d+/g, (digits) => digits.replace(/^0+/, '').padStart(12, '0'))
    .slice(0, 200);
}

/** One word of a search, folded. Its patterns mean the same to PostgreSQL and to JavaScript. */
export interface SearchTerm {
  /** A match contains one of these, which is what an index can look up. */
  pieces: string[];
  /** A match also fits this regular expression. */
  pattern?: string;
  /** Typed with a `#`. An item then matches by its tags or its number, and `pattern` is for other things' names. */
  hash?: {
    /** A tag fits this. */
    tag: string;
    /** Or the natural key of the item's number does. */
    number?: string;
    /** Or the text has this, as a note may. */
    text?: string;
  };
}

const literal = (text: string): string => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** The word with one letter wrong, extra or missing, or two swapped. One of its halves is then still whole. */
function withTypo(word: string): SearchTerm {
  const letters = [...word];
  const part = (from: number, to?: number): string => letters.slice(from, to).join('');
  const spellings = letters.flatMap((letter, at) => [
    `${part(0, at)}(?:.?|.${letter})${part(at + 1)}`,
    ...(at > 0 ? [part(0, at - 1) + letter + part(at - 1, at) + part(at + 1)] : []),
  ]);
  const middle = Math.floor(letters.length / 2);
  return {
    pieces: [part(0, middle), part(middle + 1)],
    pattern: `${word}|${WORD_START}(?:${spellings.join('|')})`,
  };
}

/** "#1" is number 1, 001, 1A and 1/102, but not 10 or 1.5. "#holo" is the start of a tag. */
function hashTerm(word: string): SearchTerm {
  const tag = `^${literal(word)}${/\p{L}/u.test(word) ? '' : '$'}`;
  const text = `#${word}`;
  const [, firstRun] = /^(?=.*\d)0*([a-z]+|\d+)/.exec(word) ?? [];
  if (!firstRun) return { pieces: [word], pattern: literal(text), hash: { tag, text } };
  const [, within, total] = /^(.+)(\/.+)$/.exec(word) ?? [];
  const key = (part: string): string => literal(naturalKey(part));
  const number = `^(?:no\\.? ?)?${within && total ? `${key(within)}(?:$|${key(total)})` : `${key(word)}(?:$|[^0-9.])`}`;
  if (/^\D/.test(word)) return { pieces: [firstRun], pattern: literal(text), hash: { tag, number, text } };
  const pattern = `${WORD_START}0*${literal(word.replace(/^0+(?=\d)/, ''))}(?:$|[^0-9])`;
  return { pieces: [firstRun], pattern, hash: { tag, number } };
}

function termOf(word: string, typos: boolean): SearchTerm {
  if (/^#./.test(word)) return hashTerm(word.slice(1));
  return typos && WORD_THAT_MAY_HAVE_A_TYPO.test(word) ? withTypo(word) : { pieces: [word] };
}

function wordsOf(search: string): string[] {
  return [
    ...new Set(
      fold(search)
        .replace(/(^|\s)#\s+(?=\d)/g, '$1#')
        .split(/\s+|(?=#[\p{L}\p{N}])/u)
        .filter(Boolean),
    ),
  ].slice(0, MAX_TERMS);
}

/** A match has every term, in any order. */
export function searchTerms(search: string, typos = false): SearchTerm[] {
  const barcode = /^[\d\s+-]{12,}$/.test(search) ? parseBarcode(search) : undefined;
  if (!barcode) return wordsOf(search).map((word) => termOf(word, typos));
  // A comic saved without its add-on may be the issue in hand; one saved with another add-on is not.
  const main = formatBarcode({ ...barcode, addOn: '' });
  return [{ pieces: [main], pattern: barcode.addOn ? `${main}(?:${barcode.addOn}|$|[^0-9])` : undefined }];
}

/** Whether allowing for typos could find more. */
export function mayHaveTypo(search: string): boolean {
  return wordsOf(search).some((word) => WORD_THAT_MAY_HAVE_A_TYPO.test(word));
}

/** What is searched in memory, folded. Only an item has `tags`. */
export interface Searched {
  text: string;
  tags?: readonly string[];
  numberKey?: string | null;
}

export function termTest({ pieces, pattern, hash }: SearchTerm): (entry: Searched) => boolean {
  const [inText, asTag, asNumber] = [pattern, hash?.tag, hash?.number].map((source) =>
    source ? new RegExp(source, 'u') : undefined,
  );
  return ({ text, tags, numberKey }) => {
    if (!pieces.some((piece) => text.includes(piece))) return false;
    if (!hash || !tags) return inText?.test(text) ?? true;
    return Boolean(
      (numberKey && asNumber?.test(numberKey)) ||
      tags.some((tag) => asTag?.test(tag)) ||
      (hash.text && text.includes(hash.text)),
    );
  };
}

/** Searches in memory, as the server does: typos are allowed only when nothing matches without. */
export function searchTexts<Entry extends Searched>(entries: readonly Entry[], search: string): Entry[] {
  const matching = (typos: boolean): Entry[] => {
    const tests = searchTerms(search, typos).map(termTest);
    return entries.filter((entry) => tests.every((test) => test(entry)));
  };
  const exact = matching(false);
  return exact.length === 0 && mayHaveTypo(search) ? matching(true) : exact;
}
