import type { SuggestedField } from './adding.ts';
import { splitTags } from '../item_values.ts';
import { normaliseTag } from '../items.ts';
import type { TypedItem } from './typed_item.ts';

const SHOWN = 6;

const plain = (text: string): string => normaliseTag(text).normalize('NFKD').replace(/\p{M}/gu, '');

export function valuesTypedIn(item: TypedItem, field: SuggestedField): string[] {
  if (field === 'tags') return splitTags(item.tags).map(normaliseTag);
  if (field === 'ownField') return item.private.fields.map(({ name }) => name);
  if (field === 'grader') return [item.grade.grader];
  return [(field === 'location' || field === 'currency' ? item.private[field] : item.details[field]) ?? ''];
}

/** Parts the finished tags from the one that is being typed. */
function tagsSoFar(typed: string): { finished: string[]; partial: string } {
  // The added letter makes the last tag exist even when nothing of it is typed yet.
  const tags = splitTags(`${typed}x`);
  return { finished: tags.slice(0, -1).map(normaliseTag), partial: tags.at(-1)?.slice(0, -1) ?? '' };
}

/** The earlier values that hold what is typed, ignoring case and accents. Those that start with it come first. */
export function suggestionsFor(field: SuggestedField, typed: string, earlier: readonly string[]): string[] {
  const { finished, partial } = field === 'tags' ? tagsSoFar(typed) : { finished: [], partial: typed };
  const taken = new Set(['', partial.trim(), ...finished]);
  const sought = plain(partial);
  const matching = [...new Set(earlier.map((value) => value.trim()))].filter(
    (value) => !taken.has(value) && plain(value).includes(sought),
  );
  const starts = (value: string): number => Number(plain(value).startsWith(sought));
  return matching.sort((a, b) => starts(b) - starts(a)).slice(0, SHOWN);
}

/** The field's text once a suggestion is taken. */
export function withSuggestion(field: SuggestedField, typed: string, suggestion: string): string {
  return field === 'tags' ? `${[...tagsSoFar(typed).finished, suggestion].join(', ')}, ` : suggestion;
}
