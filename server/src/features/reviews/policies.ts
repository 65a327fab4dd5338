import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  reviews: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: { kept: 'Blocking a critic must not raise a rating. Its author is not named to the other.' },
    inExport: { by: ['authorId', 'subjectId'] },
    looseIds: { dealId: ['orders', 'offers'] },
  },
};
