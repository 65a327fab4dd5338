import { z } from 'zod';
import { PieceFacts } from '../collections/item_facts.ts';
import { ITEM_LIMITS } from '../collections/item_values.ts';
import { UserSummary } from '../core/accounts.ts';
import { Cents, Id, IdParams, pageOf, PageQuery, text, Timestamp } from '../core/common.ts';
import { defineRoutes } from '../core/route.ts';
import { MAX_PARCEL_LINES } from './market_rules.ts';
import { termsProblem } from './offer_rules.ts';
import { Order } from './orders.ts';

export const OfferStatus = z.enum([
  'open',
  'accepted',
  'declined',
  'withdrawn',
  'countered',
  'lapsed',
  'ended',
]);
export type OfferStatus = z.infer<typeof OfferStatus>;

/** A piece that an offer can name. */
export const OfferPiece = PieceFacts.extend({
  itemId: Id,
  photoUrls: z.array(z.string()),
  /** For one piece: its Buy Now price, or else its asking price. */
  askingCents: z.int().nullable(),
  /** Whoever would get it wants it, and the viewer may know that. */
  wanted: z.boolean(),
  /** In an offer, how many change hands. Otherwise, how many there are. */
  quantity: z.int(),
});
export type OfferPiece = z.infer<typeof OfferPiece>;

/** `get`, `give` and `cashCents` are from the sender's side, whoever reads them. */
export const Offer = z.object({
  id: Id,
  status: OfferStatus,
  fromUserId: Id,
  toUserId: Id,
  from: UserSummary,
  to: UserSummary,
  get: z.array(OfferPiece),
  give: z.array(OfferPiece),
  /** What the sender pays for the pieces. A negative amount asks for money. */
  cashCents: z.int(),
  /** Paid by whoever pays the money. */
  shippingCents: z.int(),
  currency: z.string(),
  /** The pieces that keep an open offer from being accepted, each with what it lacks, such as "a photo". */
  incomplete: z.array(z.object({ itemId: Id, ownerId: Id, title: z.string(), lacks: z.string() })),
  /** Why it ended by itself. */
  endReason: z.string().nullable(),
  /** The offer that answered this one. */
  counterId: Id.nullable(),
  orderIds: z.array(Id),
  /** One for each parcel, once it is accepted. */
  orders: z.array(Order.pick({ id: true, buyerId: true, status: true, totalCents: true, buyerReady: true })),
  expiresAt: Timestamp,
  createdAt: Timestamp,
});
export type Offer = z.infer<typeof Offer>;

const Picks = z
  .array(z.object({ itemId: Id, quantity: z.int().min(1).max(ITEM_LIMITS.quantity).default(1) }))
  .max(MAX_PARCEL_LINES, `Each side of an offer has at most ${MAX_PARCEL_LINES} items.`)
  .refine(
    (picks) => new Set(picks.map((pick) => pick.itemId)).size === picks.length,
    'Name each item once, with its quantity.',
  )
  .default([]);
export type Picks = z.output<typeof Picks>;

export const OfferTerms = z
  .object({
    get: Picks,
    give: Picks,
    cashCents: z.int('Enter an amount.'),
    /** Left out, it is the usual fee of whoever is paid. */
    shippingCents: Cents.optional(),
  })
  .superRefine((terms, check) => {
    const problem = termsProblem(terms);
    if (problem) check.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
  });
export type OfferTerms = z.output<typeof OfferTerms>;

export const NewOffer = OfferTerms.safeExtend({ toUserId: Id });
export type NewOffer = z.output<typeof NewOffer>;

export const OfferPicks = z.object({ toUserId: Id, get: Picks, give: Picks });
export type OfferPicks = z.output<typeof OfferPicks>;

const QuotedSide = z.object({ pieces: z.array(OfferPiece), usualPostageCents: z.int() });
export const OfferQuote = z.object({ get: QuotedSide, give: QuotedSide });
export type OfferQuote = z.infer<typeof OfferQuote>;

export const PiecesQuery = PageQuery.extend({
  side: z.enum(['get', 'give']).default('get'),
  q: text(200).optional(),
});
export type PiecesQuery = z.output<typeof PiecesQuery>;
export type OfferSide = PiecesQuery['side'];

const answer = { method: 'POST', access: 'member', params: IdParams, response: Offer } as const;

export const offerRoutes = defineRoutes('offers', {
  list: {
    method: 'GET',
    path: '/offers',
    summary: 'Offers that the caller sent or got, newest first',
    access: 'account',
    query: PageQuery,
    response: pageOf(Offer),
  },
  get: {
    ...answer,
    method: 'GET',
    access: 'account',
    path: '/offers/:id',
    summary: 'An offer, for its two sides',
  },
  pieces: {
    method: 'GET',
    path: '/users/:id/offer-pieces',
    summary: 'What the caller could get from a person or give them, wanted pieces first',
    access: 'member',
    params: IdParams,
    query: PiecesQuery,
    response: pageOf(OfferPiece.extend({ id: Id })),
  },
  quote: {
    method: 'POST',
    path: '/offers/quote',
    summary: 'Those of the picked pieces that are still for sale, and their usual postage. It sends nothing',
    access: 'member',
    body: OfferPicks,
    response: OfferQuote,
  },
  send: {
    method: 'POST',
    path: '/offers',
    summary: 'Offer money, pieces or both',
    access: 'member',
    body: NewOffer,
    response: Offer,
    status: 201,
  },
  accept: {
    ...answer,
    path: '/offers/:id/accept',
    summary: 'Hold every piece, and make an order for each parcel',
  },
  decline: { ...answer, path: '/offers/:id/decline', summary: 'Turn an offer down' },
  withdraw: { ...answer, path: '/offers/:id/withdraw', summary: 'Take back an open offer' },
  counter: {
    ...answer,
    path: '/offers/:id/counter',
    summary: "Answer with a new offer, whose terms are from the caller's side",
    body: OfferTerms,
    status: 201,
  },
});
