import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  imports: {
    onItemDeletion: { removedBy: 'the importer, when items are erased' },
    onAccountDeletion: { removedBy: 'removeImports, with their files' },
    onBlock: 'unrelated',
    inExport: { leftOut: 'Its items are in the archive.' },
  },
  importBatches: {
    onItemDeletion: { removedBy: 'the importer, when items are erased' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo.' },
    looseIds: { addedIds: ['items'] },
  },
};
