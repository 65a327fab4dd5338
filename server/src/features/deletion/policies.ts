import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  deletionRequests: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
  },
};
