import type { Review } from '@vitrine/domain/market/reviews';
import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    reviews: Pick<Review, 'id' | 'subjectId' | 'authorSide' | 'swap' | 'rating' | 'text' | 'reply'> & {
      dealId: string;
      authorId: string;
      removed: Generated<boolean>;
      createdAt: Date;
    };
  }
}
