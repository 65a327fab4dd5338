import { z } from 'zod';
import { VariantsQuery } from '../checklists/routes.ts';
import { ViewQuery } from '../collections/collections.ts';
import { Condition } from '../collections/conditions.ts';
import { GivenFacts, ShownFacts } from '../collections/item_facts.ts';
import { groupOf, numberLabel } from '../collections/item_fields.ts';
import { Item } from '../collections/items.ts';
import { UserSummary } from '../core/accounts.ts';
import { Cents, Id, IdParams, pageOf, PageQuery, text, Timestamp } from '../core/common.ts';
import type { ServerEvent } from '../core/event.ts';
import { defineRoutes } from '../core/route.ts';

export const WANT_LIMITS = { open: 20_000, note: 500, undoDays: 7, shownItems: 24, picks: 200 } as const;

const PIECE = { title: true, category: true, year: true, details: true } as const;

export const WantTerms = z.object({
  /** In the marketplace's currency. */
  maxCents: Cents.nullish(),
  leastCondition: Condition.nullish(),
  note: text(WANT_LIMITS.note).optional(),
});
export type WantTerms = z.output<typeof WantTerms>;

export const NewWant = GivenFacts.pick(PIECE).extend(WantTerms.shape);
export type NewWant = z.output<typeof NewWant>;

export const PublicWant = ShownFacts.pick(PIECE).extend({
  id: Id,
  leastCondition: Condition.nullable(),
  createdAt: Timestamp,
});
export type PublicWant = z.infer<typeof PublicWant>;

/** Only its owner ever receives the top price and the note. */
export const Want = PublicWant.extend({ maxCents: z.int().nullable(), note: z.string() });
export type Want = z.infer<typeof Want>;

/** "Tides · #4 · Holo", less what the title already says. */
export function wantDetailsText({ title, year, details }: Pick<Want, 'title' | 'year' | 'details'>): string {
  const place = [groupOf(details), numberLabel(details)];
  const parts = [...(title === place.join(' ') ? [] : place), details.variant, details.language, year];
  return parts.filter(Boolean).join(' · ');
}

const Matched = z.object({
  /** The other person's. */
  id: Id,
  /** One item for each want: the cheapest that meets it. */
  count: z.int(),
  /** Of those that name a price. */
  totalCents: z.int(),
  unpriced: z.int(),
  /** The first few. With `userId`, as many as `picks`. */
  items: z.array(Item),
  /** As many as one order holds. `listingId` is a Buy Now listing. */
  picks: z.array(z.object({ itemId: Id, listingId: Id.nullable(), priceCents: z.int().nullable() })),
  /** How many pieces match the other way round. */
  inReturn: z.int(),
});
export type Matched = z.infer<typeof Matched>;

export const SellerMatch = Matched.extend({ seller: UserSummary });
export type SellerMatch = z.infer<typeof SellerMatch>;

export const WanterMatch = Matched.extend({ collector: UserSummary });
export type WanterMatch = z.infer<typeof WanterMatch>;

const WithOne = PageQuery.extend({ userId: Id.optional() });
/** With `checklistId`, it matches that set's missing entries in place of the wants. */
export const MatchQuery = WithOne.extend({ checklistId: Id.optional(), ...VariantsQuery.shape });
export type MatchQuery = z.output<typeof MatchQuery>;

export const wantsClosed = {
  name: 'wants:closed',
  payload: z.object({ ids: z.array(Id), title: z.string() }),
} satisfies ServerEvent;

const Ids = z.object({ ids: z.array(Id).max(WANT_LIMITS.open) });
const read = { method: 'GET', access: 'member' } as const;
const write = { method: 'POST', access: 'member' } as const;

export const wantRoutes = defineRoutes('wants', {
  create: {
    ...write,
    path: '/wants',
    summary: 'Want a piece. Wanting it again gives the same want, with any new terms',
    body: NewWant,
    response: Want,
    status: 201,
  },
  wantMissing: {
    ...write,
    path: '/checklists/:id/want-missing',
    summary: 'Want every missing entry. Answers the wants that it made',
    params: IdParams,
    query: VariantsQuery,
    response: Ids,
  },
  wantEntry: {
    ...write,
    path: '/checklists/:id/want',
    summary: 'Want one entry',
    params: IdParams,
    body: WantTerms.extend({ entryId: Id, variants: z.boolean().optional() }),
    response: Want,
    status: 201,
  },
  list: {
    ...read,
    path: '/wants',
    summary: 'Your open wants, by set and number',
    query: PageQuery,
    response: pageOf(Want),
  },
  all: {
    ...read,
    path: '/wants/all',
    summary: 'All of your open wants at once, to keep offline',
    response: z.object({ wants: z.array(Want) }),
    lengthy: true,
  },
  closed: {
    ...read,
    path: '/wants/closed',
    summary: 'Your wants that lately closed because you added the piece',
    query: PageQuery,
    response: pageOf(Want),
  },
  edit: {
    ...write,
    method: 'PATCH',
    path: '/wants/:id',
    summary: "Change a want's top price, least condition or note",
    params: IdParams,
    body: WantTerms,
    response: Want,
  },
  remove: { ...write, method: 'DELETE', path: '/wants/:id', summary: 'Delete a want', params: IdParams },
  removeMany: { ...write, path: '/wants/remove', summary: 'Delete several of your wants', body: Ids },
  reopen: { ...write, path: '/wants/reopen', summary: 'Undo the closing of wants', body: Ids },
  ofUser: {
    ...read,
    path: '/users/:id/wants',
    summary: "A collector's wants, if they show them",
    access: 'anyone',
    params: IdParams,
    query: PageQuery,
    response: pageOf(PublicWant),
  },
  matches: {
    ...read,
    path: '/wants/matches',
    summary: 'Who sells what you want, the most first',
    query: MatchQuery,
    response: pageOf(SellerMatch),
    lengthy: true,
  },
  wanters: {
    ...read,
    path: '/wants/wanters',
    summary: 'Who publicly wants what you sell, the most first',
    query: WithOne,
    response: pageOf(WanterMatch),
    lengthy: true,
  },
  ofItem: {
    ...read,
    path: '/items/:id/wants',
    summary: 'Your want that an item meets, and how many others publicly want it',
    params: IdParams,
    query: ViewQuery.pick({ key: true }),
    response: z.object({ mine: Want.nullable(), others: z.int() }),
  },
});
