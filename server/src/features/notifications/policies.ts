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
    inExport: { leftOut: 'They repeat other records, and can point at what is hidden now.' },
    looseIds: { refId: ['varies'], groupId: ['notifications'], itemIds: ['items'] },
  },
  notificationActors: {
    onItemDeletion: { kept: 'It holds only ids, and is not shown without its subject.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { leftOut: 'It repeats likes, follows and comments.' },
    looseIds: { subjectId: ['varies'] },
  },
  mutedNotifications: OWN_SETTING,
  mailSettings: OWN_SETTING,
};
