import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  fingerprints: {
    onItemDeletion: { removedBy: 'the removal of its photo' },
    onAccountDeletion: 'cascade',
    describesMedia: true,
    onBlock: 'unrelated',
    inExport: { leftOut: 'It is computed from a photo.' },
  },
};
