import { keysOf } from '../../core/records.ts';
import { nameKey } from '../identity_keys.ts';
import { DETAIL_LABELS, type DetailKey } from '../item_fields.ts';
import type { Suggestion } from '../suggestion.ts';

export interface SuggestedValue {
  field:
    | 'title'
    | 'year'
    | 'barcode'
    | 'grade.grader'
    | 'grade.grade'
    | 'private.certificate'
    | `details.${DetailKey}`;
  label: string;
  value: string;
}

/** The editor's fields that a suggestion has something for. The condition is never among them. */
export function valuesOf({
  title,
  details,
  year,
  grade,
  certificate,
  barcode,
}: Suggestion): SuggestedValue[] {
  const all = [
    ['title', 'Title', title],
    ...keysOf(details).map((key) => [`details.${key}`, DETAIL_LABELS[key], details[key]] as const),
    ['year', 'Year', year],
    ['grade.grader', 'Grader', grade?.grader],
    ['grade.grade', 'Grade', grade?.grade],
    ['private.certificate', 'Certificate', certificate],
    ['barcode', 'Barcode', barcode],
  ] as const;
  return all.flatMap(([field, label, value]) => (value ? { field, label, value: String(value) } : []));
}

/** What may be filled in unasked: what the likeliest name's printings agree on, unless another title has been typed. */
export function agreedValues(suggestions: readonly Suggestion[], typedTitle: string): SuggestedValue[] {
  const [first] = suggestions;
  if (!first || !nameKey(first.title).startsWith(nameKey(typedTitle))) return [];
  const rivals = first.sure ? [] : suggestions.filter(({ title }) => title === first.title).map(valuesOf);
  return valuesOf(first).filter(({ field, value }) =>
    rivals.every((rival) => rival.some((other) => other.field === field && other.value === value)),
  );
}
