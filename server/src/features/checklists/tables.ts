import type { StatedEntry } from '@vitrine/domain/checklists/checklists';
import type { SoughtPiece, SoughtSet } from '@vitrine/domain/checklists/sought';
import type { Category } from '@vitrine/domain/core/categories';
import type { Generated, GeneratedAlways } from 'kysely';

/** What a checklist says of its set. */
export interface Heading {
  name: string;
  category: Category;
  game: string | null;
  code: string | null;
  year: number | null;
  printedTotal: number | null;
  aliases: string[];
}

export interface StoredEntry extends StatedEntry, SoughtPiece {
  id: string;
  checklistId: string;
  since: number;
  until: number | null;
  position: number;
}

declare module '#platform/database/tables.ts' {
  interface Tables {
    checklists: {
      id: string;
      makerId: string | null;
      fromOperator: boolean;
      shared: boolean;
      revision: number;
      digest: string;
      trackerCount: GeneratedAlways<number>;
      createdAt: Date;
    };
    checklistRevisions: Heading &
      SoughtSet & {
        checklistId: string;
        revision: number;
        numberCount: Generated<number>;
        entryCount: Generated<number>;
        searchText: GeneratedAlways<string>;
      };
    checklistEntries: StoredEntry;
    checklistTrackers: {
      userId: string;
      checklistId: string;
      revision: number;
      spellings: Generated<string[]>;
      setKeys: Generated<string[]>;
    };
    setStamps: { collectionId: string; pieceSet: string; stamp: Generated<number> };
  }
}
