import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  listings: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['sellerId'], omit: ['leaderId'] },
    looseIds: { orderId: ['orders'] },
  },
  shops: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['sellerId'] },
  },
  bids: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: { kept: 'A placed bid is binding.' },
    inExport: { by: ['bidderId'] },
  },
  listingMarks: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
  },
};
