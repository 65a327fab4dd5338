import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  orders: {
    onItemDeletion: { kept: 'It has its own copy of what was advertised.' },
    onAccountDeletion: { kept: 'The law requires records of sales.' },
    onBlock: { kept: 'An open order must be able to finish.' },
    inExport: { by: ['buyerId', 'sellerId'], omit: ['clientSecret', 'shipTo'] },
    looseIds: { listingId: ['listings'], itemId: ['items'], buyerId: ['users'], sellerId: ['users'] },
  },
};
