import type { EntryFacts, SoughtPiece, SoughtSet } from '@vitrine/domain/checklists/sought';
import type { Condition } from '@vitrine/domain/collections/conditions';
import type { Generated, GeneratedAlways } from 'kysely';

export interface NewWantRow extends EntryFacts, SoughtSet, SoughtPiece {
  id: string;
  maxCents: number | null;
  leastCondition: Condition | null;
  note: string;
  identity: string;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    wants: NewWantRow & {
      userId: string;
      sortKey: GeneratedAlways<string>;
      closedAt: Date | null;
      closedBy: string | null;
      closedAbove: number | null;
      untold: Generated<boolean>;
      createdAt: Date;
    };
    wantKeys: { key: string; userId: string; wantId: string };
    saleArrivals: { id: Generated<string>; sellerId: string; itemIds: string[] };
    wantAlerts: { wantId: string; sellerId: string; toldAt: Date };
  }
}
