const ACCENTS = /[\u0300-\u036f]/g;

export function folded(text: string): string {
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().replaceAll('ß', 'ss');
}

/** "Near Mint", "near_mint" and "NearMint" share one key. */
export function keyOf(text: string): string {
  return folded(text).replace(/[^\p{L}\p{N}#]/gu, '');
}

/** A list written as "one, another one", as keys. */
export function keys(list: string): string[] {
  return list.split(',').map(keyOf);
}

/** From lists by meaning to the meaning of each key. */
export function meanings<Meaning extends string>(
  lists: Partial<Record<Meaning, string>>,
): Map<string, Meaning> {
  const entries = Object.entries(lists) as [Meaning, string][];
  return new Map(entries.flatMap(([meaning, list]) => keys(list).map((key) => [key, meaning] as const)));
}

/** Finds any phrase of the list as whole words in folded text. */
export function anyOf(list: string): RegExp {
  const phrases = list
    .split(',')
    .map((phrase) => folded(phrase.trim()).replace(/[^\p{L}\p{N}]+/gu, '[^a-z0-9]{0,2}'));
  return new RegExp(`(?<![a-z])(?:${phrases.join('|')})(?![a-z])`);
}
