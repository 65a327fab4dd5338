import type { Policies } from '#platform/database/policies.ts';

const RECORD = {
  onItemDeletion: 'unrelated',
  onAccountDeletion: { kept: 'The law requires records of sales.' },
  onBlock: { kept: 'An open order must be able to finish.' },
} as const;

export const policies: Policies = {
  orders: {
    ...RECORD,
    inExport: { by: ['buyerId', 'sellerId'], omit: ['clientSecret'], onlyFor: ['shipTo', 'buyerId'] },
    looseIds: { offerId: ['offers'], partnerId: ['orders'], buyerId: ['users'], sellerId: ['users'] },
  },
  orderLines: {
    ...RECORD,
    onItemDeletion: { kept: 'It is the order’s own copy of what was advertised.' },
    inExport: { under: 'orders', on: 'orderId', omit: ['addedItemId'] },
    looseIds: { listingId: ['listings'], itemId: ['items'] },
  },
  orderNotes: {
    ...RECORD,
    onAccountDeletion: 'cascade',
    inExport: { under: 'orders', on: 'orderId' },
  },
};
