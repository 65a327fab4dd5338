import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  notifications: {
    onItemDeletion: { kept: 'An alert holds no private fact.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
    looseIds: { refId: ['varies'] },
  },
  mutedNotifications: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
  },
};
