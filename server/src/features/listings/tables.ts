import type { ListingStatus, ListingType, PieceFacts } from '@vitrine/domain/market/listings';
import type { Generated, GeneratedAlways } from 'kysely';

export type MarkKind = 'saved' | 'watching' | 'alerted' | 'basket';

declare module '#platform/database/tables.ts' {
  interface Tables {
    listings: {
      id: string;
      itemId: string;
      sellerId: string;
      type: ListingType;
      priceCents: number | null;
      startBidCents: number | null;
      reserveCents: number | null;
      currentBidCents: number | null;
      presentCents: GeneratedAlways<number>;
      bidCount: Generated<number>;
      leaderId: string | null;
      shippingCents: number;
      currency: string;
      durationDays: number | null;
      endsAt: Date | null;
      status: ListingStatus;
      beingPurchased: Generated<boolean>;
      takenDown: Generated<boolean>;
      keepListed: Generated<boolean>;
      orderId: string | null;
      facts: PieceFacts | null;
      photoIds: Generated<string[]>;
      createdAt: Date;
    };
    bids: { id: string; listingId: string; bidderId: string; amountCents: number; createdAt: Date };
    shops: {
      sellerId: string;
      furtherPieceCents: number | null;
      shipsFrom: string | null;
      shipsTo: Generated<string[]>;
    };
    listingMarks: { userId: string; listingId: string; kind: MarkKind };
  }
}
