import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  conversations: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['firstId', 'secondId'] },
    looseIds: { lastMessageId: ['messages'] },
  },
  messages: {
    onItemDeletion: { kept: 'A card is looked up when read, and drops out.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['senderId', 'recipientId'], omit: ['linkKey'], from: 'senderId' },
    looseIds: { cardId: ['listings', 'items', 'collections'] },
  },
};
