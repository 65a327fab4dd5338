import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  comments: {
    onItemDeletion: 'cascade',
    onAccountDeletion: { removedBy: 'foreign keys. A mention is looked up when read, and drops out.' },
    onBlock: 'hidden',
    inExport: { by: ['authorId'], omit: ['linkKey'] },
    looseIds: { mentionedIds: ['users'], threadId: ['comments'] },
  },
  closedComments: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It is a switch on one thing, with nothing written.' },
  },
};
