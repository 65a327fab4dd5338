import type { Policies } from '#platform/database/policies.ts';

const swept = { removedBy: 'tellWanters, within seconds' };

export const policies: Policies = {
  wants: {
    onItemDeletion: { kept: 'A closed want holds only the id of the item, and goes after a week.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
    looseIds: { closedBy: ['items'] },
  },
  wantKeys: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: { removedBy: 'the cascade from wants' },
    onBlock: 'hidden',
    inExport: { leftOut: 'An index of the wants.' },
    looseIds: { userId: ['users'] },
  },
  saleArrivals: {
    onItemDeletion: swept,
    onAccountDeletion: swept,
    onBlock: 'unrelated',
    inExport: { leftOut: 'A queue.' },
    looseIds: { sellerId: ['users'], itemIds: ['items'] },
  },
  wantAlerts: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It only keeps an alert from repeating.' },
  },
};
