import type { ImportChoices, ImportPreview, ImportSummary } from '@vitrine/domain/collections/imports';
import type { Generated, JSONColumnType } from 'kysely';
import type { Replacement } from '@vitrine/domain/collections/item_facts';

export interface StoredPlan {
  /** The byte at which each batch ends. */
  batchEnds: number[];
  collectionIds: string[];
  createdIds: string[];
  /** Items that are edited after this are left as they are. */
  plannedAt: string;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    imports: {
      id: string;
      ownerId: string;
      fileName: string;
      fileBytes: number;
      status: ImportSummary['status'];
      choices: Generated<ImportChoices>;
      preview: ImportPreview;
      plan: StoredPlan | null;
      batchesDone: Generated<number>;
      failures: Generated<number>;
      imported: Generated<number>;
      pieces: Generated<number>;
      photosLost: Generated<number>;
      undone: Generated<boolean>;
      dueAt: Date | null;
      discardAt: Date;
      createdAt: Date;
    };
    importBatches: {
      importId: string;
      position: number;
      addedIds: string[];
      replaced: JSONColumnType<Replacement[]>;
      appliedAt: Date;
    };
  }
}
