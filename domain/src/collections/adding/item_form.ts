import { z } from 'zod';
import { Category } from '../../core/categories.ts';
import { text } from '../../core/common.ts';
import { Condition } from '../conditions.ts';
import { formatDate } from '../../core/dates.ts';
import { DETAIL_KEYS, GROUP_DETAIL, KIND_DETAILS, type DetailKey, type Details } from '../item_fields.ts';
import { ITEM_LIMITS, NewItem, Tags, type Item, type ItemChanges } from '../items.ts';
import { splitTags } from '../item_values.ts';
import { ownFieldsOf } from '../own_fields.ts';
import { amountText } from '../../core/money.ts';
import { optional, readYear, refuse, typedAmount, wholeNumber } from '../../core/typed_fields.ts';
import { privateForm } from './private_form.ts';
import { blankItem, type TypedItem } from './typed_item.ts';

export type ItemFields = Omit<NewItem, 'photoUrls'>;

/**
 * Reads the editor's text. An existing item may keep what a new one cannot have: the missing condition
 * of an import, or a sold-out quantity.
 */
export function itemForm(marketCurrency: string, original?: TypedItem): z.ZodType<ItemFields, TypedItem> {
  const { shape } = NewItem;
  const quantity = shape.quantity.unwrap();
  const form = z.object({
    collectionId: shape.collectionId,
    title: shape.title,
    category: Category,
    condition: original?.condition === null ? Condition.nullable() : Condition,
    year: optional((typed, ctx) => (typed === original?.year ? Number(typed) : readYear(typed, ctx))).pipe(
      shape.year.unwrap(),
    ),
    notes: shape.notes,
    quantity: optional(wholeNumber)
      .transform((count) => count ?? 1)
      .pipe(original?.quantity === '0' ? quantity.or(z.literal(0)) : quantity),
    tags: z.string().transform((typed, ctx) => {
      const tags = Tags.safeParse(splitTags(typed));
      return tags.data ?? refuse(ctx, tags.error?.issues[0]?.message ?? '');
    }),
    details: z.partialRecord(z.enum(DETAIL_KEYS), text(ITEM_LIMITS.detail).optional()),
    grade: shape.grade
      .unwrap()
      .unwrap()
      .transform((grade) => (grade.grader || grade.grade ? grade : null)),
    barcode: optional(String).pipe(shape.barcode.unwrap()),
    askingPriceCents: typedAmount(marketCurrency),
    private: privateForm(marketCurrency, original?.private),
  });
  return form as unknown as z.ZodType<ItemFields, TypedItem>;
}

export function typedItemOf(item: Item): TypedItem {
  const facts = item.private ?? {};
  return {
    collectionId: item.collectionId,
    title: item.title,
    category: item.category,
    condition: item.condition,
    year: String(item.year ?? ''),
    notes: item.notes,
    quantity: String(item.quantity),
    tags: item.tags.join(', '),
    details: item.details,
    grade: item.grade ?? { grader: '', grade: '' },
    barcode: item.barcode ?? '',
    askingPriceCents: amountText(item.askingPriceCents),
    private: {
      pricePaidCents: amountText(facts.pricePaidCents),
      valueCents: amountText(facts.valueCents),
      currency: facts.currency ?? '',
      acquiredOn: facts.acquiredOn ? formatDate(facts.acquiredOn) : '',
      location: facts.location ?? '',
      note: facts.note ?? '',
      certificate: facts.certificate ?? '',
      fields: ownFieldsOf(item).map(([name, value]) => ({ name, value })),
    },
  };
}

/** Only what was retyped, so that an edit cannot undo a sale or a change made elsewhere meanwhile. */
export function changedFields(before: TypedItem, after: TypedItem, fields: ItemFields): ItemChanges {
  function retyped<Read extends object>(was: object, now: object, read: Read): Partial<Read> {
    const typed = (values: object, key: string): string => JSON.stringify(Reflect.get(values, key) ?? '');
    return Object.fromEntries(
      Object.entries(read).filter(([key]) => typed(was, key) !== typed(now, key)),
    ) as Partial<Read>;
  }
  // A currency can come from the sign typed with a price.
  const currency = fields.private?.currency ?? '';
  return {
    ...retyped(before, after, fields),
    details: retyped(before.details, after.details, fields.details ?? {}),
    private: retyped(before.private, { ...after.private, currency }, fields.private ?? {}),
  };
}

/** What the next item in a sitting starts with: the same collection, kind, condition, set and tags. */
export function carriedForward({ collectionId, category, condition, tags, details }: TypedItem): TypedItem {
  const group = category && GROUP_DETAIL[category];
  const carried = group && details[group] ? { [group]: details[group] } : {};
  return { ...blankItem(collectionId), category, condition, tags, details: carried };
}

/**
 * What changes in a new item's details with its kind. A set that was only `carried` from the last item goes,
 * and one that was typed becomes the series or line that takes its place on the screen.
 */
export function regrouped(
  { category, details }: TypedItem,
  from: Category | null,
  carried: Details,
): Details {
  const [before, after] = [from && GROUP_DETAIL[from], category && GROUP_DETAIL[category]];
  if (!before || before === after || !details[before]) return {};
  if (details[before] === carried[before]) return { [before]: undefined };
  return after && !details[after] ? { [before]: undefined, [after]: details[before] } : {};
}

/** Everything but what belongs to one piece alone. */
export function duplicateOf(item: Item): TypedItem {
  const typed = typedItemOf(item);
  return { ...typed, quantity: '1', private: { ...typed.private, certificate: '' } };
}

/** Says what the piece is as an owned item does. Its state, cost and place stay as they were typed. */
export function anotherCopyOf(item: Item, typed: TypedItem): TypedItem {
  const { title, category, year, details, barcode, tags } = typedItemOf(item);
  const entered = Object.entries(typed.details).filter(
    ([key, value]) =>
      value &&
      KIND_DETAILS[item.category].includes(key as DetailKey) &&
      (key === 'variant' || !(key in details)),
  );
  return {
    ...typed,
    title,
    category,
    year: year || typed.year,
    barcode: typed.barcode || barcode,
    tags: typed.tags || tags,
    details: { ...details, ...Object.fromEntries(entered) },
  };
}
