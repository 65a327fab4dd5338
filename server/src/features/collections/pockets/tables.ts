export type PocketChange = [itemId: string, before: number, after: number];

/** What one rearrangement changed, kept for its Undo. */
export interface PocketRecord {
  collectionId: string;
  changes: PocketChange[];
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    pockets: {
      itemId: string;
      collectionId: string;
      pocket: number | null;
      formerCollectionId: string | null;
      formerPocket: number | null;
    };
  }
}
