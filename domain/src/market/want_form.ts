import { z } from 'zod';
import { factsOfEntry } from '../checklists/sought.ts';
import { Condition } from '../collections/conditions.ts';
import { ITEM_LIMITS } from '../collections/item_values.ts';
import { Category } from '../core/categories.ts';
import { requiredText, text } from '../core/common.ts';
import { typedAmount } from '../core/typed_fields.ts';
import { WANT_LIMITS, type NewWant, type WantTerms } from './wants.ts';

export interface TypedWant extends Record<
  'title' | 'set' | 'number' | 'variant' | 'maxCents' | 'note',
  string
> {
  category: Category;
  leastCondition: Condition | null;
}

export interface WantFields {
  piece: NewWant;
  terms: WantTerms;
}

export function wantForm(currency: string): z.ZodType<WantFields, TypedWant> {
  const detail = text(ITEM_LIMITS.detail);
  return z
    .object({
      title: requiredText(ITEM_LIMITS.title, 'Name the piece.'),
      category: Category,
      set: detail,
      number: detail,
      variant: detail,
      maxCents: typedAmount(currency),
      leastCondition: Condition.nullable(),
      note: text(WANT_LIMITS.note),
    })
    .transform(({ title, category, set, number, variant, ...terms }) => ({
      piece: factsOfEntry({ name: set, category }, { name: title, number, variant }),
      terms,
    }));
}
