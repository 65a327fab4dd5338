import { keysOf } from '../core/records.ts';
import { factsThatAre } from './fact_table.ts';
import { FACTS, PRIVATE_FACTS, SEARCHED_FACTS, type PrivateFacts } from './item_facts.ts';
import { DETAIL_LABELS, numberOf } from './item_fields.ts';
import type { Item } from './items.ts';
import { fold, naturalKey, searchTerms, termTest, type Searched } from './text_search.ts';

export interface SearchedField {
  label: string;
  value: string;
  /** Only the owner sees it. */
  locked?: boolean;
}

export const gradeText = ({ grade }: Pick<Item, 'grade'>): string =>
  grade ? `${grade.grader} ${grade.grade}`.trim() : '';

const SEARCHED_PRIVATELY = factsThatAre('searched', PRIVATE_FACTS);

function privateFields(facts: PrivateFacts = {}): SearchedField[] {
  return SEARCHED_PRIVATELY.flatMap((name): [string, string][] =>
    name === 'fields' ? Object.entries(facts.fields ?? {}) : [[PRIVATE_FACTS[name].label, facts[name] ?? '']],
  ).map(([label, value]) => ({ label, value, locked: true }));
}

function searchedFields(item: Item): SearchedField[] {
  return SEARCHED_FACTS.flatMap((name): SearchedField | SearchedField[] => {
    const { label } = FACTS[name];
    if (name === 'private') return privateFields(item.private);
    if (name === 'details')
      return keysOf(item.details).map((key) => ({
        label: DETAIL_LABELS[key],
        value: item.details[key] ?? '',
      }));
    if (name === 'grade') return { label, value: gradeText(item) };
    const value = [item[name]].flat().join(' ');
    return { label, value: name === 'barcode' ? value.replace(/[ +-]/g, '') : value };
  }).filter(({ value }) => value);
}

const numberKeyOf = (number: string | undefined): string | null =>
  number === undefined ? null : naturalKey(number.replace(/^[# ]+/, ''));
const numberInTitle = (title: string): string | undefined => /# ?([0-9][^ ]*)/.exec(title)?.[1];

/** The twin of the database's `search_text`, `private_text` and `number_key`. */
export function searchedOf(item: Item): Required<Searched> {
  return {
    text: fold(
      searchedFields(item)
        .map(({ value }) => value)
        .join(' '),
    ),
    tags: item.tags.map(fold),
    numberKey: numberKeyOf(numberOf(item.details) ?? numberInTitle(item.title)),
  };
}

const LEAD_IN = 12;

/** A long text starts shortly before the match. */
function excerpt(field: SearchedField, pieces: readonly string[]): SearchedField {
  const at = Math.max(...pieces.map((piece) => fold(field.value).indexOf(piece)));
  const start = field.value.lastIndexOf(' ', at - 1) + 1 || at;
  return at > LEAD_IN && field.value.length > 3 * LEAD_IN
    ? { ...field, value: `…${field.value.slice(start)}` }
    : field;
}

/** Why an item matched a search: a field for each word that its title does not have. */
export function matchReasons(item: Item, search: string): SearchedField[] {
  const whole = searchedOf(item);
  const fields = searchedFields(item).map((field) => ({
    field,
    text: fold(field.value),
    tags: field.label === FACTS.tags.label ? whole.tags : [],
    numberKey: numberKeyOf(field.value === numberOf(item.details) ? field.value : numberInTitle(field.value)),
  }));
  const asTyped = searchTerms(search);
  const terms = asTyped.every((term) => termTest(term)(whole)) ? asTyped : searchTerms(search, true);
  const reasons = new Map<SearchedField, SearchedField>();
  for (const term of terms) {
    const { field } = fields.find(termTest(term)) ?? {};
    if (field && field.value !== item.title && !reasons.has(field))
      reasons.set(field, excerpt(field, term.pieces));
  }
  return [...reasons.values()];
}
