import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  payoutAccounts: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: { kept: 'A payout can still be owed.' },
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
    looseIds: { userId: ['users'] },
  },
};
