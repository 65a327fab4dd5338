import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  lives: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['hostId'] },
  },
  liveViewers: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'removed',
    inExport: { leftOut: 'It lasts only while someone watches.' },
  },
};
