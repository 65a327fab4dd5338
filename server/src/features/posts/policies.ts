import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  posts: {
    onItemDeletion: { kept: 'A tag is looked up when read, and drops out.' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['authorId'] },
    looseIds: { taggedItemIds: ['items'], taggedCollectionId: ['collections'] },
  },
  postLikes: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['userId'] },
  },
};
