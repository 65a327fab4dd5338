import { z } from 'zod';

export const ItemSort = z.enum([
  'pocket',
  'added',
  'title',
  'set',
  'number',
  'year',
  'condition',
  'quantity',
  'asking',
  'paid',
  'value',
  'location',
]);
export type ItemSort = z.infer<typeof ItemSort>;
export const SortOrder = z.enum(['asc', 'desc']);
export type SortOrder = z.infer<typeof SortOrder>;

interface SortRule {
  label: string;
  usualOrder: SortOrder;
  orderLabels: Record<SortOrder, string>;
  ownerOnly?: true;
}

const BY_AGE = { asc: 'Oldest first', desc: 'Newest first' };
const BY_NAME = { asc: 'A to Z', desc: 'Z to A' };
const BY_SIZE = { asc: 'Lowest first', desc: 'Highest first' };

export const SORTS: Record<ItemSort, SortRule> = {
  pocket: {
    label: 'Pocket',
    usualOrder: 'asc',
    orderLabels: { asc: 'Front to back', desc: 'Back to front' },
  },
  added: { label: 'Added', usualOrder: 'desc', orderLabels: BY_AGE },
  title: { label: 'Title', usualOrder: 'asc', orderLabels: BY_NAME },
  set: { label: 'Set', usualOrder: 'asc', orderLabels: BY_NAME },
  number: { label: 'Number', usualOrder: 'asc', orderLabels: BY_SIZE },
  year: { label: 'Year', usualOrder: 'asc', orderLabels: BY_AGE },
  condition: {
    label: 'Condition',
    usualOrder: 'asc',
    orderLabels: { asc: 'Best first', desc: 'Worst first' },
  },
  asking: { label: 'Asking price', usualOrder: 'desc', orderLabels: BY_SIZE },
  location: { label: 'Kept in', usualOrder: 'asc', orderLabels: BY_NAME, ownerOnly: true },
  quantity: { label: 'Quantity', usualOrder: 'desc', orderLabels: BY_SIZE },
  paid: { label: 'Paid', usualOrder: 'desc', orderLabels: BY_SIZE, ownerOnly: true },
  value: { label: 'Value', usualOrder: 'desc', orderLabels: BY_SIZE, ownerOnly: true },
};
