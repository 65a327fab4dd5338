import { sql } from 'kysely';

export const ITEM_CURRENCY = sql<string | null>`items.private ->> 'currency'`;

/** What rows of `items` in one currency add up to. An amount is null when none of them records it. */
export const TOTALS = [
  sql<number>`count(*)`.as('items'),
  sql<number>`sum(items.quantity)`.as('pieces'),
  sql<number | null>`sum(items.paid_key * items.quantity)`.as('paidCents'),
  sql<number | null>`sum(items.value_key * items.quantity)`.as('valueCents'),
] as const;
