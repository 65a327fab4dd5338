import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  follows: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'removed',
    inExport: { by: ['followerId'] },
  },
  blocks: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['blockerId'] },
  },
};
