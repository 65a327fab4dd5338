import type { Policies } from '#platform/database/policies.ts';

const onBlock = { kept: 'An open offer ends, and both sides keep their record of it.' };

export const policies: Policies = {
  offers: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock,
    inExport: { by: ['fromUserId', 'toUserId'] },
  },
  offerLines: {
    onItemDeletion: { kept: 'It is the offer’s own copy of what was offered.' },
    onAccountDeletion: 'cascade',
    onBlock,
    inExport: { under: 'offers', on: 'offerId' },
    looseIds: { itemId: ['items'] },
  },
};
