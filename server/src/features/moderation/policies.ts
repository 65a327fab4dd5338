import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  reports: {
    onItemDeletion: { kept: 'A report needs its evidence.' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['reporterId'], omit: ['authorId', 'title', 'text', 'mediaIds'] },
    looseIds: { targetId: ['varies'] },
  },
  suspensionNotices: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
  },
  moderationActions: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It is the moderators’ own record.' },
  },
};
