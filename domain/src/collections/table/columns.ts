import { CATEGORY_LABELS } from '../../core/categories.ts';
import { formatDate } from '../../core/dates.ts';
import { formatMoney, NO_CURRENCY } from '../../core/money.ts';
import { keysOf } from '../../core/records.ts';
import { BULK_FIELD_LABELS, type BulkField } from '../bulk_fields.ts';
import { CONDITION_LABELS } from '../conditions.ts';
import { groupOf, KIND_DETAILS, numberOf, type DetailKey } from '../item_fields.ts';
import type { Item } from '../items.ts';
import { gradeText } from '../searched_fields.ts';
import type { ItemSort } from '../sorts.ts';

/** One column serves all of these, so that cards, comics and figures can share a table. */
const ALIKE = {
  'details.set': ['set', 'series', 'line'],
  'details.number': ['number', 'issue', 'boxNumber'],
} as const;
const WITHOUT_COLUMN = [
  'details.series',
  'details.line',
  'details.issue',
  'details.boxNumber',
  'private.fields',
] as const;

export type ColumnId = 'title' | Exclude<BulkField, (typeof WITHOUT_COLUMN)[number]>;

export interface Column {
  id: ColumnId;
  label: string;
  width: number;
  sort?: ItemSort;
  /** A figure, set to the right. */
  numeric?: boolean;
  /** All that it can hold, by value. */
  choices?: Record<string, string>;
  /** As the cell shows it, and reads it back. */
  text(item: Item): string;
}

export const isPrivateColumn = ({ id }: Column): boolean => id.startsWith('private.');

export const servesSeveralFields = (id: ColumnId): id is keyof typeof ALIKE => id in ALIKE;

/** The field of this item that a column stands for. */
export function fieldOf(id: ColumnId, { category, details }: Item): BulkField | 'title' {
  if (!servesSeveralFields(id)) return id;
  const keys: readonly DetailKey[] = ALIKE[id];
  const key = keys.find((one) => details[one]) ?? keys.find((one) => KIND_DETAILS[category].includes(one));
  return key ? `details.${key}` : id;
}

function plainColumn(id: ColumnId): Column {
  const [group = '', key] = id.split('.');
  const valueOf = (item: Item): unknown =>
    key ? Reflect.get(Reflect.get(item, group) ?? {}, key) : Reflect.get(item, group);
  const label = id === 'title' ? 'Title' : BULK_FIELD_LABELS[id];
  return { id, label, width: 140, text: (item) => [valueOf(item)].flat().join(', ') };
}

const money = (cents: number | null | undefined, currency = NO_CURRENCY): string =>
  cents == null ? '' : formatMoney(cents, currency);

export const USUAL_COLUMNS: readonly ColumnId[] = [
  'title',
  'details.set',
  'details.number',
  'details.variant',
  'condition',
  'quantity',
  'askingPriceCents',
  'private.pricePaidCents',
  'private.valueCents',
];

/** A column for every fact that can be edited in bulk, the private ones last. */
export function tableColumns(marketCurrency: string): Column[] {
  const amount = { width: 88, numeric: true };
  const particular: Partial<Record<ColumnId, Partial<Column>>> = {
    title: { width: 170, sort: 'title' },
    'details.set': { width: 120, sort: 'set', text: ({ details }) => groupOf(details) ?? '' },
    'details.number': {
      label: 'No.',
      width: 72,
      sort: 'number',
      text: ({ details }) => numberOf(details) ?? '',
    },
    'details.variant': { width: 104 },
    category: { width: 160, choices: CATEGORY_LABELS, text: ({ category }) => CATEGORY_LABELS[category] },
    year: {
      width: 68,
      sort: 'year',
      numeric: true,
      text: ({ year }) => year?.toString().padStart(4, '0') ?? '',
    },
    condition: {
      width: 104,
      sort: 'condition',
      choices: CONDITION_LABELS,
      text: ({ condition }) => (condition ? CONDITION_LABELS[condition] : ''),
    },
    grade: { width: 96, text: gradeText },
    quantity: { label: 'Qty', width: 60, sort: 'quantity', numeric: true },
    askingPriceCents: {
      ...amount,
      label: 'Asking',
      width: 100,
      sort: 'asking',
      text: (item) => money(item.askingPriceCents, marketCurrency),
    },
    notes: { width: 240 },
    'private.pricePaidCents': {
      ...amount,
      label: 'Paid',
      sort: 'paid',
      text: (item) => money(item.private?.pricePaidCents, item.private?.currency),
    },
    'private.valueCents': {
      ...amount,
      sort: 'value',
      text: (item) => money(item.private?.valueCents, item.private?.currency),
    },
    'private.location': { sort: 'location' },
    'private.acquiredOn': {
      text: (item) => (item.private?.acquiredOn ? formatDate(item.private.acquiredOn) : ''),
    },
    'private.note': { width: 240 },
  };
  const others = keysOf(BULK_FIELD_LABELS).filter(
    (field) => !WITHOUT_COLUMN.some((left) => left === field),
  ) as ColumnId[];
  return [...new Set([...keysOf(particular), ...others])]
    .map((id) => ({ ...plainColumn(id), ...particular[id] }))
    .sort((a, b) => Number(isPrivateColumn(a)) - Number(isPrivateColumn(b)));
}
