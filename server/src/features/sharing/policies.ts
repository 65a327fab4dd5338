import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  itemLikes: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
  },
  itemRarityVotes: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
  },
};
