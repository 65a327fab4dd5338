import type { PieceFacts } from '@vitrine/domain/collections/item_facts';
import type { OfferSide, OfferStatus } from '@vitrine/domain/market/offers';

declare module '#platform/database/tables.ts' {
  interface Tables {
    offers: {
      id: string;
      fromUserId: string;
      toUserId: string;
      status: OfferStatus;
      cashCents: number;
      shippingCents: number;
      currency: string;
      counterId: string | null;
      endReason: string | null;
      expiresAt: Date;
      checkAt: Date | null;
      createdAt: Date;
    };
    offerLines: {
      offerId: string;
      itemId: string;
      position: number;
      side: OfferSide;
      quantity: number;
      askingCents: number | null;
      facts: PieceFacts;
      photoIds: string[];
    };
  }
}
