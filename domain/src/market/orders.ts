import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Category } from '../core/categories.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import { Item } from '../collections/items.ts';
import { PieceFacts } from '../collections/item_facts.ts';
import { ListingIds } from './baskets.ts';
import { ListingType } from './listings.ts';
import { MAX_PARCEL_LINES } from './market_rules.ts';
import { OrderStatus } from './order_states.ts';
import { Country } from './payouts.ts';
import { defineRoutes } from '../core/route.ts';

export const Address = z.object({
  name: requiredText(100, 'Enter the name on the parcel.'),
  line1: requiredText(200, 'Enter the street address.'),
  line2: text(200).nullish(),
  city: requiredText(100, 'Enter the city.'),
  region: text(100),
  postalCode: text(20),
  country: Country,
});
export type Address = z.output<typeof Address>;

/** Elsewhere both may be blank, since many countries have neither. */
const NEEDS_REGION = ['US', 'CA', 'AU'];
const NEEDS_POSTAL_CODE = [
  ...NEEDS_REGION,
  ...'AT BE CH DE DK ES FI FR GB IT JP NL NO NZ PL PT SE'.split(' '),
];

/** An address as a buyer gives it. It cannot be changed once the order is paid. */
export const NewAddress = Address.refine(({ country, region }) => region || !NEEDS_REGION.includes(country), {
  path: ['region'],
  error: 'Enter the state or region.',
}).refine(({ country, postalCode }) => postalCode || !NEEDS_POSTAL_CODE.includes(country), {
  path: ['postalCode'],
  error: 'Enter the postal code.',
});

export const Shipment = z.object({
  carrier: requiredText(60, 'Enter the carrier.'),
  tracking: requiredText(100, 'Enter the tracking number.'),
});
export type Shipment = z.output<typeof Shipment>;

export const Problem = z.object({ reason: requiredText(1000, 'Say what went wrong.') });

/** Where the seller keeps the piece, or kept it until it sold. */
const Place = z.object({
  collectionName: z.string(),
  location: z.string().nullable(),
  /** From 0. */
  pocket: z.int().nullable(),
  pocketsPerPage: z.int(),
  trashed: z.boolean(),
});

/** One item of a parcel, as it was advertised. */
export const OrderLine = PieceFacts.extend({
  /** From 0. */
  position: z.int(),
  itemId: Id,
  listingId: Id.nullable(),
  photoUrls: z.array(z.string()),
  quantity: z.int(),
  /** For all its pieces. In an offer, its part of the money. */
  priceCents: z.int(),
  /** Set when the seller refunded it as missing. */
  refundCents: z.int().nullable(),
  /** The item that the buyer made of it and still has. Only they receive it. */
  addedItemId: Id.nullable(),
  /** Only the seller receives it. Null once the item is deleted for good. */
  place: Place.nullish(),
});
export type OrderLine = z.infer<typeof OrderLine>;

export const Order = z.object({
  id: Id,
  /** Short enough to write on a parcel. */
  number: z.string(),
  /** That of its first line. Null for an offer's parcel. */
  listingId: Id.nullable(),
  listingType: ListingType.nullable(),
  offerId: Id.nullable(),
  /** The parcel that goes the other way in a trade. */
  partnerId: Id.nullable(),
  partnerShipped: z.boolean(),
  /** Activity gives only the first few. */
  lines: z.array(OrderLine),
  buyerId: Id,
  sellerId: Id,
  /** Null once that account is deleted. */
  buyer: UserSummary.nullable(),
  seller: UserSummary.nullable(),
  title: z.string(),
  category: Category,
  photoUrls: z.array(z.string()),
  itemCents: z.int(),
  shippingCents: z.int(),
  feeCents: z.int(),
  totalCents: z.int(),
  /** What the seller will get or, once it is sent, what they have. */
  payoutCents: z.int(),
  refundedCents: z.int(),
  /** What the missing lines come to. */
  lineRefundCents: z.int(),
  currency: z.string(),
  status: OrderStatus,
  paymentIntentId: z.string().nullable(),
  /** Only for the buyer, while the order has an address and can be paid. */
  clientSecret: z.string().optional(),
  /** The processor could not be asked, so a payment may have gone through. */
  confirmingPayment: z.boolean(),
  /** The buyer has given an address, and paid what is due. */
  buyerReady: z.boolean(),
  /** The seller gets it once the order is paid. */
  shipTo: Address.nullable(),
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  payDeadline: Timestamp,
  paidAt: Timestamp.nullable(),
  /** From then on the buyer may cancel it or, if the other parcel of a trade has gone, a moderator takes it up. */
  shipBy: Timestamp.nullable(),
  shippedInDispute: z.boolean(),
  /** When a shipped order counts as delivered by itself. */
  deliverAt: Timestamp.nullable(),
  disputeReason: z.string().nullable(),
  payoutStatus: z.enum(['held', 'releasing', 'released', 'failed', 'reversed']).nullable(),
  refundStatus: z.enum(['pending', 'succeeded', 'failed']).nullable(),
  /** An `inquiry` takes no money. `open` and `lost` concern the whole charge. */
  chargeback: z.enum(['inquiry', 'open', 'part_open', 'won', 'lost', 'part_lost']).nullable(),
  /** What the bank holds or has returned, where that is only part of the charge. */
  partDisputedCents: z.int(),
  /** Its refund was the seller's doing. */
  sellerAtFault: z.boolean(),
  /** Otherwise the two write in the order's notes. */
  canChat: z.boolean(),
  noteCount: z.int(),
  /** The first among its lines. */
  addedItemId: Id.nullable(),
  createdAt: Timestamp,
});
export type Order = z.infer<typeof Order>;

export const NewOrder = z
  .object({ listingId: Id, listingIds: ListingIds, offerId: Id, shipTo: NewAddress })
  .partial()
  .refine(
    ({ listingId, listingIds, offerId }) => [listingId, listingIds, offerId].filter(Boolean).length === 1,
    {
      path: ['listingId'],
      error: 'Give one of listingId, listingIds and offerId.',
    },
  );
export type NewOrder = z.output<typeof NewOrder>;

export const Shelving = z.object({
  collectionId: Id,
  /** The day of the payment where the buyer lives. Left out, it is that day in UTC. */
  acquiredOn: z.iso.date().optional(),
});
export type Shelving = z.output<typeof Shelving>;

export const Settlement = z.object({
  /** `release` pays the seller of a shipped order, and lets an unshipped one go ahead. */
  outcome: z.enum(['refund', 'release']),
  /** With a refund: notes on the seller's profile that they never sent their side of a trade. */
  recordDefault: z.boolean().optional(),
  /** And suspends them for it. */
  suspend: z.boolean().optional(),
});
export type Settlement = z.output<typeof Settlement>;

/** Suspended and leaving users still reach their orders. */
const one = { access: 'account', params: IdParams, response: Order } as const;

export const orderRoutes = defineRoutes('orders', {
  checkout: {
    method: 'POST',
    path: '/orders',
    summary: "The caller's order for a listing, a basket or an accepted offer, made if need be",
    access: 'member',
    body: NewOrder,
    response: Order,
    status: 201,
    slow: true,
  },
  get: { ...one, method: 'GET', path: '/orders/:id', summary: 'An order, for its buyer or seller' },
  refresh: {
    ...one,
    method: 'POST',
    path: '/orders/:id/refresh',
    summary: 'Ask the processor how the payment stands',
    slow: true,
  },
  ship: {
    ...one,
    method: 'POST',
    path: '/orders/:id/ship',
    summary: 'Enter the carrier and tracking number, or correct them',
    body: Shipment,
  },
  receive: {
    ...one,
    method: 'POST',
    path: '/orders/:id/receive',
    summary: 'Mark as received, which releases the payout',
    slow: true,
  },
  dispute: {
    ...one,
    method: 'POST',
    path: '/orders/:id/dispute',
    summary: 'Open a problem, which pauses the payout',
    body: Problem,
  },
  cancel: {
    ...one,
    method: 'POST',
    path: '/orders/:id/cancel',
    summary:
      'Leave checkout, or refund before shipping: the seller at any time, the buyer once it is overdue',
    slow: true,
  },
  refundLines: {
    ...one,
    method: 'POST',
    path: '/orders/:id/missing',
    summary: 'Refund lines that the seller cannot find. They are not restocked',
    body: z.object({ positions: z.array(z.int().min(0)).min(1).max(MAX_PARCEL_LINES) }),
    slow: true,
  },
  addToCollection: {
    method: 'POST',
    path: '/orders/:id/item',
    summary: 'Add every delivered line to a collection. It answers the first item',
    access: 'member',
    params: IdParams,
    body: Shelving,
    response: Item,
    status: 201,
  },
  disputed: {
    method: 'GET',
    path: '/moderation/orders',
    summary: 'Disputed orders to which the moderator is no party',
    access: 'moderator',
    query: PageQuery,
    response: pageOf(Order),
  },
  settle: {
    ...one,
    method: 'POST',
    path: '/orders/:id/settle',
    summary: 'Settle a dispute: refund the buyer or release the payout',
    access: 'moderator',
    body: Settlement,
    slow: true,
  },
});
