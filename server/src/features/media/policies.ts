import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  media: {
    onItemDeletion: { removedBy: 'discardDueMedia, once nothing refers to it' },
    onAccountDeletion: { removedBy: 'discardDueMedia, once nothing refers to it' },
    onBlock: 'hidden',
    inExport: { leftOut: 'Files travel with the rows that show them.' },
  },
  storageUse: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It is computed from the files.' },
  },
};
