import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  stories: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['authorId'] },
  },
  storyViews: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It only marks what is seen, for a day.' },
  },
};
