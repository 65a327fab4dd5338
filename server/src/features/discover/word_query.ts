import { mayHaveTypo, searchTerms } from '@vitrine/domain/collections/text_search';

/** The twin of the database's `search_words`. */
const WORD = /[a-z\u00c0-\u167f\u1681-\u1fff]+|[1-9][0-9]*|[\u3040-\ud7ff]/g;
const MAX_WORD_LENGTH = 40;
const MAX_WORDS = 12;
/** Each brings some hundreds of spellings to look up. */
const MAX_WORDS_WITH_TYPOS = 4;

function alphabetOf(word: string): string {
  if (/[а-я]/.test(word)) return 'абвгдежзиклмнопрстуфхцчшщъыьэюяієґ';
  return /[α-ω]/.test(word) ? 'αβγδεζηθικλμνξοπρστυφχψω' : 'abcdefghijklmnopqrstuvwxyz';
}

/** Every spelling with one letter wrong, extra or missing, or two swapped. No list of known words is kept, so none can leak. */
export function nearSpellings(word: string): string[] {
  const letters = [...alphabetOf(word)];
  const spellings = Array.from({ length: word.length + 1 }, (_, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + word.charAt(at) + after.slice(1),
      ...letters.flatMap((letter) => [before + letter + after, before + letter + word.slice(at)]),
    ];
  });
  return [...new Set(spellings.flat())];
}

/**
 * A `tsquery` that narrows a search to a few rows, or '' when it has no words. The last word may be unfinished.
 * With `typos`, any word may be unfinished or one letter off.
 */
export function wordQuery(search: string, typos: boolean): string {
  const words = searchTerms(search)
    .flatMap(({ pieces }) => pieces.join(' ').match(WORD) ?? [])
    .slice(0, MAX_WORDS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
  const doubted = typos ? words.filter(mayHaveTypo).slice(0, MAX_WORDS_WITH_TYPOS) : [];
  const choices = words.map((word, index) => {
    const unfinished = word.length > 1 && (typos || index === words.length - 1);
    return [unfinished ? `${word}:*` : word, ...(doubted.includes(word) ? nearSpellings(word) : [])];
  });
  return choices.map((spellings) => `(${spellings.join('|')})`).join('&');
}
