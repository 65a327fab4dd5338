import type { Policies, TablePolicy } from '#platform/database/policies.ts';

const OWN_SETTING: TablePolicy<'userId'> = {
  onItemDeletion: 'unrelated',
  onAccountDeletion: 'cascade',
  onBlock: 'unrelated',
  inExport: { by: ['userId'] },
};

export const policies: Policies = {
  notifications: {
    onItemDeletion: { kept: 'An alert holds no private fact.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
    looseIds: { refId: ['varies'] },
  },
  mutedNotifications: OWN_SETTING,
  mailSettings: OWN_SETTING,
};
