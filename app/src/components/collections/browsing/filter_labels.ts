import { CATEGORY_LABELS, type Category } from '@vitrine/domain/core/categories';
import { CONDITION_LABELS, type Condition } from '@vitrine/domain/collections/conditions';
import type { ChoiceFilter, SwitchFilter } from '@vitrine/domain/collections/item_search';

export const CHOICE_LABELS: Record<ChoiceFilter, string> = {
  category: 'Kind',
  condition: 'Condition',
  set: 'Set or series',
  variant: 'Variant',
  grade: 'Grade',
  language: 'Language',
  year: 'Year',
  tag: 'Tag',
};

export const FLAG_LABELS: Record<SwitchFilter, string> = {
  wanted: 'I want',
  lacking: 'I lack',
  graded: 'Graded',
  duplicates: 'Duplicates',
  listed: 'Listed',
  needsPhoto: 'Needs photo',
  sold: 'Sold',
};

export function valueLabel(filter: ChoiceFilter, value: string): string {
  if (filter === 'category') return CATEGORY_LABELS[value as Category];
  if (filter === 'condition') return CONDITION_LABELS[value as Condition];
  return filter === 'tag' ? `#${value}` : value;
}
