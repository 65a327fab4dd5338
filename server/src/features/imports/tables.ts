import type { ImportChoices, ImportPreview, ImportSummary } from '@vitrine/domain/collections/imports';
import type { STAY_REASONS } from '@vitrine/domain/collections/import_undo';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';
import type { ItemFacts } from '@vitrine/domain/collections/item_facts';
import type { Said } from './planning/known_items.ts';
import type { ReadyPlan } from './planning/ready_plan.ts';

export interface Stay {
  id: string;
  reason: keyof typeof STAY_REASONS;
}

/** What an item remembered before an import, if anything, and the quantity that it remembered after. */
interface RowBefore {
  rowKey: string;
  said?: Said;
  quantityAfter: number;
}

export interface StoredPlan {
  /** The byte at which each batch ends. */
  batchEnds: number[];
  collectionIds: string[];
  createdIds: string[];
  /** Of a ticked sheet. Undo deletes those that it made. */
  checklistIds?: string[];
  madeChecklistIds?: string[];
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
      readyPlan: ReadyPlan | null;
      batchesDone: Generated<number>;
      failures: Generated<number>;
      imported: Generated<number>;
      itemsWritten: Generated<number>;
      stayed: ColumnType<Stay[] | null, undefined, string>;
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
      appliedAt: Date;
    };
    importChanges: {
      importId: string;
      itemId: string;
      before: JSONColumnType<ItemFacts>;
      after: JSONColumnType<ItemFacts | null>;
      piecesAdded: number;
      rowsBefore: JSONColumnType<RowBefore[]>;
      appliedAt: Date;
    };
    importedRows: { itemId: string; rowKey: string; collectionId: string; said: JSONColumnType<Said> };
  }
}
