import { z } from 'zod';

export const ItemSort = z.enum(['pocket', 'added', 'title', 'number', 'year', 'quantity', 'paid', 'value']);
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
const BY_SIZE = { asc: 'Lowest first', desc: 'Highest first' };

export const SORTS: Record<ItemSort, SortRule> = {
  pocket: {
    label: 'Pocket',
    usualOrder: 'asc',
    orderLabels: { asc: 'Front to back', desc: 'Back to front' },
  },
  added: { label: 'Added', usualOrder: 'desc', orderLabels: BY_AGE },
  title: { label: 'Title', usualOrder: 'asc', orderLabels: { asc: 'A to Z', desc: 'Z to A' } },
  number: { label: 'Number', usualOrder: 'asc', orderLabels: BY_SIZE },
  year: { label: 'Year', usualOrder: 'asc', orderLabels: BY_AGE },
  quantity: { label: 'Quantity', usualOrder: 'desc', orderLabels: BY_SIZE },
  paid: { label: 'Paid', usualOrder: 'desc', orderLabels: BY_SIZE, ownerOnly: true },
  value: { label: 'Value', usualOrder: 'desc', orderLabels: BY_SIZE, ownerOnly: true },
};
