import type { ListingType, PieceFacts } from '@vitrine/domain/market/listings';
import type { OrderStatus } from '@vitrine/domain/market/order_states';
import type { Address, Order } from '@vitrine/domain/market/orders';
import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    orders: {
      id: string;
      listingId: string;
      listingType: ListingType;
      itemId: string;
      buyerId: string;
      sellerId: string;
      facts: PieceFacts;
      photoIds: string[];
      itemCents: number;
      shippingCents: number;
      feeCents: number;
      currency: string;
      status: OrderStatus;
      shipTo: Address | null;
      carrier: string | null;
      tracking: string | null;
      payDeadline: Date;
      deliverAt: Date | null;
      disputeReason: string | null;
      paymentIntentId: string | null;
      clientSecret: string | null;
      chargeId: string | null;
      paidAt: Date | null;
      payoutStatus: Order['payoutStatus'];
      paidOutCents: Generated<number>;
      refundedCents: Generated<number>;
      refundStatus: Order['refundStatus'];
      chargeback: Order['chargeback'];
      partDisputedCents: Generated<number>;
      attempt: Generated<number>;
      checkAt: Date | null;
      addedItemId: string | null;
      createdAt: Date;
    };
  }
}
