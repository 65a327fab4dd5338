import type { ColumnType } from 'kysely';

export interface Gains {
  tags: string[];
  photoIds: string[];
  askingPriceCents: number | null;
}

export interface Join {
  /** The item that gives up its pieces. */
  id: string;
  /** The twin that takes them. */
  itemId: string;
  rootId: string;
  pieces: number;
  gained: Gains;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    itemSplits: { itemId: string; rootId: string; splitAt: Date };
    itemJoins: Omit<Join, 'gained'> & { actionId: string | null; gained: ColumnType<Gains, string, never> };
    itemJoinRows: { joinId: string; source: string; rowKey: string };
  }
}
