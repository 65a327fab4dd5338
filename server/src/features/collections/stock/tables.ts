declare module '#platform/database/tables.ts' {
  interface Tables {
    holds: Hold;
  }
}

/** Only ever inserted and deleted, which is what keeps `items.heldPieces`. */
export interface Hold {
  holderId: string;
  itemId: string;
  holderKind: 'listing' | 'offer';
  pieces: number;
}
