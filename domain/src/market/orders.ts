import { z } from 'zod';
import { UserSummary } from '../core/accounts.ts';
import { Category } from '../core/categories.ts';
import { Id, IdParams, pageOf, PageQuery, requiredText, text, Timestamp } from '../core/common.ts';
import type { ServerEvent } from '../core/event.ts';
import { Item } from '../collections/items.ts';
import { ListingType } from './listings.ts';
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

export const Order = z.object({
  id: Id,
  listingId: Id,
  listingType: ListingType,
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
  currency: z.string(),
  status: OrderStatus,
  paymentIntentId: z.string().nullable(),
  /** Only for the buyer, while the order has an address and can be paid. */
  clientSecret: z.string().optional(),
  /** The seller gets it once the order is paid. */
  shipTo: Address.nullable(),
  carrier: z.string().nullable(),
  tracking: z.string().nullable(),
  payDeadline: Timestamp,
  /** When a shipped order counts as delivered by itself. */
  deliverAt: Timestamp.nullable(),
  disputeReason: z.string().nullable(),
  payoutStatus: z.enum(['held', 'releasing', 'released', 'failed', 'reversed']).nullable(),
  refundStatus: z.enum(['pending', 'succeeded', 'failed']).nullable(),
  /** An `inquiry` takes no money. `open` and `lost` concern the whole charge. */
  chargeback: z.enum(['inquiry', 'open', 'part_open', 'won', 'lost', 'part_lost']).nullable(),
  /** What the bank holds or has returned, where that is only part of the charge. */
  partDisputedCents: z.int(),
  /** The item that the buyer made of it. Only they receive it. */
  addedItemId: Id.nullable(),
  createdAt: Timestamp,
});
export type Order = z.infer<typeof Order>;

export const NewOrder = z.object({ listingId: Id, shipTo: NewAddress.optional() });
export type NewOrder = z.output<typeof NewOrder>;

export const orderChanged = {
  name: 'order:changed',
  payload: z.object({ orderId: Id }),
} satisfies ServerEvent;

/** Suspended and leaving users still reach their orders. */
const one = { access: 'account', params: IdParams, response: Order } as const;

export const orderRoutes = defineRoutes('orders', {
  checkout: {
    method: 'POST',
    path: '/orders',
    summary: "The caller's order for a listing, made if need be",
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
    summary: 'Enter the carrier and tracking number',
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
    summary: 'Leave checkout, or as the seller refund before shipping',
    slow: true,
  },
  addToCollection: {
    method: 'POST',
    path: '/orders/:id/item',
    summary: 'Add a delivered purchase to a collection',
    access: 'member',
    params: IdParams,
    body: z.object({ collectionId: Id }),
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
    body: z.object({ outcome: z.enum(['refund', 'release']) }),
    slow: true,
  },
});
