import { fold } from './text_search.ts';

// Each key is one fact without its spelling, and '' when the fact is not known. The database has a twin of each.

const LONGEST_KEY = 200;
const PUNCTUATION = /[^a-z0-9\u00c0-\u1fff\u2070-\u2fff\u3040-\u30fa\u30fc-\u{10ffff}]+/gu;

function squash(folded: string): string {
  const kept = folded.replace(PUNCTUATION, '');
  return kept.length > LONGEST_KEY ? [...kept].slice(0, LONGEST_KEY).join('') : kept;
}

/** What shops and price guides put around a set's name: its game, its era, its print run. */
const SET_TRIMMINGS =
  /^(pokemon( tcg)?|mtg|magic:? the gathering|(funko )?pop!|funko( pop)?|the)[ :-]+(?=[^ :-])|^(sv|swsh|sm|xy|bw|me)[0-9]*(: *| - )(?=.)| and |\((unlimited|shadowless|1st edition)[^)]*\)|(?<=base)[ -]set|scarlet (&|and) violet(?=[ :-]+151)/g;
const SET_YEAR = /(?<![a-z0-9])(?:18[5-9]|19[0-9]|20[0-4])[0-9](?:[-/][0-9]{2,4})?(?![a-z0-9])/;

/** "SV: 151" is "151". A year goes last, so that "1987 Topps" and "Topps (1987)" are both "topps@1987". */
export function setKey(name = ''): string {
  const trimmed = fold(name).replace(SET_TRIMMINGS, ' ');
  const year = SET_YEAR.exec(trimmed)?.[0];
  const rest = year && squash(trimmed.replace(SET_YEAR, ''));
  return rest ? `${rest}@${year.slice(0, 4)}` : squash(trimmed);
}

export function splitSetKey(key: string): { bare: string; year: number | null } {
  const [bare = '', year] = key.split('@');
  return { bare, year: year ? Number(year) : null };
}

/** "#004", "No. 4" and "4/102" are one number. "4.1" and "41" are not, and a comic's "1/2" is not its first. */
export function numberKey(number = ''): string {
  const plain = fold(number)
    .replace(/^ *(#|no[. ])|(?!(?<=^#?1)\/2$)\/ *[a-z]*[0-9]+ *$|(?<=[a-z])-| /g, '')
    .replace(/(?<![0-9.])0+(?=[0-9])/g, '');
  return [...plain].slice(0, LONGEST_KEY).join('');
}

/** A title without its number, its notes in brackets, or the back of a two-faced card. */
export function nameKey(title = ''): string {
  const folded = fold(title).replaceAll('♀', 'f').replaceAll('♂', 'm');
  return squash(folded.replace(/^the |(?<=.)\([^)]*\)|(?<=.)\[[^\]]*\]|# ?[a-z]*[0-9][^ ]*| \/\/ .*/gs, ''));
}

/** "Holofoil", "Foil" and "Holo" agree. "Non-foil", "Regular" and "Unlimited" are all "normal". */
export function variantKey(variant = ''): string {
  const plain = squash(fold(variant));
  const special = plain
    .replace(/holofoil|holographic|foil/g, 'holo')
    .replace(/^(rh|revholo|reverse|holoreverse)$/, 'reverseholo')
    .replace(/(first|1st)ed(ition)?/, '1stedition')
    .replace(/nonholo|normal|standard|regular|unlimited|^base$/g, '');
  return plain && (special || 'normal');
}

const LANGUAGE_NAMES = {
  en: 'english eng',
  de: 'german deutsch ger deu',
  fr: 'french francais fra fre',
  es: 'spanish espanol spa sp',
  it: 'italian italiano ita',
  pt: 'portuguese portugues por',
  nl: 'dutch nederlands',
  ru: 'russian rus',
  ja: 'japanese jp jpn jap 日本語',
  ko: 'korean kr kor',
  zhs: 'simplifiedchinese chinesesimplified chineses zhcn cs',
  zht: 'traditionalchinese chinesetraditional chineset zhtw ct',
};
export const LANGUAGE_CODES: ReadonlyMap<string, string> = new Map(
  Object.entries(LANGUAGE_NAMES).flatMap(([code, names]) => names.split(' ').map((name) => [name, code])),
);

export function languageKey(language = ''): string {
  const plain = squash(fold(language));
  return LANGUAGE_CODES.get(plain) ?? plain;
}

export function gameKey(game = ''): string {
  return squash(fold(game))
    .replace(/^disney(?=.)|thegathering|(tcg|ccg|(trading)?card(game|s)?)$/g, '')
    .replace(/^mtg$/, 'magic');
}
