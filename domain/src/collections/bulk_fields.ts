import { z } from 'zod';
import type { BulkChanges } from './bulk.ts';
import type { Category } from '../core/categories.ts';
import { requiredText } from '../core/common.ts';
import { pluck } from '../core/records.ts';
import { factsThatAre } from './fact_table.ts';
import { BULK_FACTS, FACTS, PRIVATE_FACTS } from './item_facts.ts';
import { DETAIL_KEYS, DETAIL_LABELS, KIND_DETAILS, type DetailKey } from './item_fields.ts';
import { itemForm } from './adding/item_form.ts';
import { ITEM_LIMITS, type PrivateFacts } from './items.ts';
import { blankItem } from './adding/typed_item.ts';

type PlainField = Exclude<keyof BulkChanges, 'details' | 'private'>;

/** A field's path in an item. */
export type BulkField = PlainField | `details.${DetailKey}` | `private.${keyof PrivateFacts}`;

const PLAIN_FIELDS = BULK_FACTS.filter((fact) => fact !== 'details' && fact !== 'private');

const under = (group: string, labels: Record<string, string>): [string, string][] =>
  Object.entries(labels).map(([key, label]) => [`${group}.${key}`, label]);

export const BULK_FIELD_LABELS = Object.fromEntries([
  ...PLAIN_FIELDS.map((field) => [field, FACTS[field].label]),
  ...under('details', DETAIL_LABELS),
  ...under('private', pluck(PRIVATE_FACTS, 'label')),
]) as Record<BulkField, string>;

/** The fields that can be given a value but not emptied. */
export const REQUIRED_FIELDS: readonly BulkField[] = [
  'category',
  'condition',
  'quantity',
  'private.currency',
];

/** What to offer for items of these kinds. Tags have an action of their own. */
export function bulkFieldsFor(categories: readonly Category[], forSale: boolean): BulkField[] {
  const plain = PLAIN_FIELDS.filter((field) => field !== 'tags' && (forSale || field !== 'askingPriceCents'));
  const details = DETAIL_KEYS.filter((key) => categories.some((kind) => KIND_DETAILS[kind].includes(key)));
  return [
    ...plain,
    ...details.map((key) => `details.${key}` as const),
    ...factsThatAre('bulkEditable', PRIVATE_FACTS).map((key) => `private.${key}` as const),
  ];
}

export function changedFieldLabels({ details = {}, private: secrets = {}, ...plain }: BulkChanges): string[] {
  const { fields, ...known } = secrets;
  const paths = [
    ...Object.keys(plain),
    ...Object.keys(details).map((key) => `details.${key}`),
    ...Object.keys(known).map((key) => `private.${key}`),
  ];
  return [...paths.map((path) => BULK_FIELD_LABELS[path as BulkField]), ...Object.keys(fields ?? {})];
}

/** `name` is the grader of a grade, or the name of one's own field. An empty `value` clears the field. */
export interface TypedField {
  name: string;
  value: string;
}

const TypedField = z.object({ name: z.string(), value: z.string() });

const OwnField = z
  .object({
    name: requiredText(ITEM_LIMITS.ownFieldName, 'Name the field.'),
    value: z.string().trim().max(ITEM_LIMITS.ownFieldValue),
  })
  .transform(({ name, value }): BulkChanges => ({ private: { fields: { [name]: value } } }));

/** Reads one typed field by the item editor's rules, so that "4,50" and "12 Mar 2024" mean the same in both. */
export function bulkFieldForm(field: BulkField, marketCurrency: string): z.ZodType<BulkChanges, TypedField> {
  if (field === 'private.fields') return OwnField;
  const [group, key] = field.split('.') as [keyof BulkChanges, string?];
  const item = { ...blankItem('00000000-0000-0000-0000-000000000000'), title: '-' };
  const form = itemForm(marketCurrency);
  return TypedField.transform(({ name, value }, ctx) => {
    const refuse = (message: string): never => {
      ctx.addIssue({ code: 'custom', message, path: ['value'] });
      return z.NEVER;
    };
    if (REQUIRED_FIELDS.includes(field) && !value.trim()) return refuse('This field cannot be left empty.');
    const plain = field === 'grade' ? { grader: name, grade: value } : value;
    const typed = key ? { ...(item[group] as object), [key]: value } : plain;
    const read = form.safeParse({
      ...item,
      category: 'other',
      condition: 'good',
      [group]: typed,
    });
    if (!read.success) return refuse(read.error.issues[0]?.message ?? '');
    if (!key) return { [group]: read.data[group] };
    // A currency can come from the sign typed with a price.
    const currency = read.data.private?.currency;
    return {
      [group]: {
        ...(currency && { currency }),
        [key]: Reflect.get(read.data[group] as object, key) as unknown,
      },
    };
  });
}
