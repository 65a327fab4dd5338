import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  media: {
    onItemDeletion: { removedBy: 'discardDueMedia, once nothing refers to it' },
    onAccountDeletion: { removedBy: 'discardDueMedia, once nothing refers to it' },
    onBlock: 'hidden',
    inExport: { leftOut: 'Files travel with the rows that show them.' },
  },
};
