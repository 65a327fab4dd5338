import type { Audience } from '@vitrine/domain/collections/collections';
import type { ColumnType, Generated } from 'kysely';
import type { Change } from '../bulk/facts.ts';
import type { PocketRecord } from '../pockets/tables.ts';

export interface MergeRecord {
  sourceId: string;
  targetId: string;
  /** Those who follow the target only because of the merge. */
  followerIds: string[];
}

type Json<Value> = ColumnType<Value, string, never>;

declare module '#platform/database/tables.ts' {
  interface Tables {
    bulkActions: {
      id: string;
      ownerId: string;
      description: string;
      sources: Json<Audience[]>;
      merge: Json<MergeRecord | null>;
      pockets: ColumnType<PocketRecord | null, string | undefined, never>;
      undone: Generated<boolean>;
      createdAt: Date;
    };
    bulkBatches: { actionId: string; position: number; changes: Json<Change[]> };
  }
}
