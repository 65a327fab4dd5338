import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  imports: {
    onItemDeletion: { removedBy: 'the importer, when items are erased' },
    onAccountDeletion: { removedBy: 'removeImports, with their files' },
    onBlock: 'unrelated',
    inExport: { leftOut: 'Its items are in the archive.' },
  },
  importChanges: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo.' },
  },
  importedRows: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It repeats files that the user has.' },
    looseIds: { collectionId: ['collections'] },
  },
  importBatches: {
    onItemDeletion: { kept: 'It holds only ids, and goes with its import.' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo.' },
    looseIds: { addedIds: ['items'] },
  },
};
