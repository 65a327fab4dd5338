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

/** One word of a search, folded. Its patterns mean the same to PostgreSQL and to JavaScript. */
export interface SearchTerm {
  /** A match contains one of these, which is what an index can look up. */
  pieces: string[];
  /** A match also fits this regular expression. */
  pattern?: string;
  /** Typed with a `#`: the start of a tag. */
  tag?: string;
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

function termOf(word: string, typos: boolean): SearchTerm {
  const [, number] = /^#0*(\d.*)/.exec(word) ?? [];
  if (number) return { pieces: [number], pattern: `${WORD_START}0*${literal(number)}(?:$|[^0-9])` };
  if (/^#./.test(word)) return { pieces: [word.slice(1)], tag: word.slice(1) };
  return typos && WORD_THAT_MAY_HAVE_A_TYPO.test(word) ? withTypo(word) : { pieces: [word] };
}

function wordsOf(search: string): string[] {
  return [...new Set(fold(search).split(/\s+/).filter(Boolean))].slice(0, MAX_TERMS);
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

/** Searches folded texts in memory, as the server does: typos are allowed only when nothing matches without. */
export function searchTexts<Entry extends { text: string }>(
  entries: readonly Entry[],
  search: string,
): Entry[] {
  const matching = (typos: boolean): Entry[] => {
    const tests = searchTerms(search, typos).map(({ pieces, pattern, tag }) => {
      const expression = pattern ? new RegExp(pattern, 'u') : undefined;
      const wanted = tag ? [`#${tag}`] : pieces;
      return (text: string) =>
        wanted.some((piece) => text.includes(piece)) && (expression?.test(text) ?? true);
    });
    return entries.filter(({ text }) => tests.every((test) => test(text)));
  };
  const exact = matching(false);
  return exact.length === 0 && mayHaveTypo(search) ? matching(true) : exact;
}
