import { sql } from 'kysely';

// For `order_lines line`, joined with its row of `orders`.

/** Paid for, and not given back to stock by a refund. */
export const piecesLeft = sql`(
  status in ('paid', 'disputed', 'delivered') or tracking is not null or partner_shipped or line.refund_cents is not null)`;

export const moneyWentBack = sql`(orders.status = 'refunded' or line.refund_cents is not null or orders.chargeback is not distinct from 'lost')`;
/** The share of the price that the seller kept, after partial refunds and chargebacks. */
export const keptShare = sql`(1 - (greatest(orders.refunded_cents - orders.line_refund_cents, 0) + orders.part_disputed_cents)::numeric
  / (orders.item_cents + orders.shipping_cents - orders.line_refund_cents))`;
