import { mayHaveTypo, searchTerms } from '@vitrine/domain/collections/text_search';

const STAND_INS = [...`abcdefghijklmnopqrstuvwxyz0123456789 -'.`];
const MOST_WORDS = 3;

/** As LIKE patterns, where `_` is any one character. */
function oneSlipFrom(word: string): string[] {
  return [...word].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      `${before}_${after}`,
      `${before}_${letter}${after}`,
      before + after.charAt(0) + letter + after.slice(1),
    ];
  });
}

/** A trigram index finds only what has three known letters in a row. */
function indexable(pattern: string): string[] {
  return /[a-z]{3}/.test(pattern) ? [pattern] : STAND_INS.map((character) => pattern.replace('_', character));
}

/** For the longest plain words of a search, patterns of which any near spelling has one. They spare reading every item. */
export function typoProbes(search: string): string[][] {
  const words = searchTerms(search).flatMap(({ pieces, hash }) => (hash ? [] : pieces));
  return words
    .filter((word) => /^[a-z]+$/.test(word) && mayHaveTypo(word))
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS)
    .map((word) => {
      const all = [...new Set(oneSlipFrom(word).flatMap(indexable))];
      const needed = all.filter((pattern) => !all.some((part) => part !== pattern && pattern.includes(part)));
      return needed.map((pattern) => `%${pattern}%`);
    });
}
