import type { GeneratedAlways } from 'kysely';

declare module '../tables.ts' {
  interface ItemsTable {
    pieceSet: GeneratedAlways<string>;
    pieceNumber: GeneratedAlways<string>;
    pieceName: GeneratedAlways<string>;
  }
}
