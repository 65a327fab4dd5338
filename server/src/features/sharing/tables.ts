import type { Rarity } from '@vitrine/domain/social/sharing';

declare module '#platform/database/tables.ts' {
  interface Tables {
    itemLikes: { itemId: string; userId: string };
    itemRarityVotes: { itemId: string; userId: string; rarity: Rarity };
  }
}
