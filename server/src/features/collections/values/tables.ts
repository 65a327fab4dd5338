import type { GeneratedAlways } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    itemValues: {
      itemId: string;
      position: GeneratedAlways<number>;
      notedAt: Date;
      asOf: string | null;
      valueCents: number | null;
      currency: string | null;
      sourceId: string | null;
    };
    laterPieces: {
      itemId: string;
      position: GeneratedAlways<number>;
      notedAt: Date;
      asOf: string | null;
      pieces: number;
      joinId: string | null;
    };
  }
}
