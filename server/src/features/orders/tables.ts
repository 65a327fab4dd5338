import type { ListingType, PieceFacts } from '@vitrine/domain/market/listings';
import type { OrderStatus } from '@vitrine/domain/market/order_states';
import type { Address, Order } from '@vitrine/domain/market/orders';
import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    orders: {
      id: string;
      title: string;
      listingType: ListingType | null;
      offerId: string | null;
      partnerId: string | null;
      partnerShipped: Generated<boolean>;
      buyerId: string;
      sellerId: string;
      itemCents: number;
      shippingCents: number;
      furtherPieceCents: number | null;
      feeCents: number;
      lineRefundCents: Generated<number>;
      refundDueCents: Generated<number>;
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
      closedAt: Date | null;
      checkAt: Date | null;
      unshippedSince: Date | null;
      reminders: Generated<number>;
      shippedInDispute: Generated<boolean>;
      sellerAtFault: Generated<boolean>;
      defaulted: Generated<boolean>;
      createdAt: Date;
    };
    orderLines: {
      orderId: string;
      position: number;
      itemId: string;
      listingId: string | null;
      facts: PieceFacts;
      photoIds: string[];
      quantity: number;
      priceCents: number;
      shippingCents: number;
      refundCents: number | null;
      addedItemId: string | null;
    };
    orderNotes: { id: string; orderId: string; authorId: string; text: string; createdAt: Date };
  }
}
