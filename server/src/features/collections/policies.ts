import type { Policies } from '#platform/database/policies.ts';

export const policies: Policies = {
  collections: {
    onItemDeletion: { removedBy: 'a trigger, which drops a cover that was its photo' },
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: 'archive',
    looseIds: { coverItemId: ['items'] },
  },
  collectionFollows: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'removed',
    inExport: { by: ['userId'], omit: ['linkKey'] },
  },
  items: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: 'archive',
    looseIds: { formerCollectionId: ['collections'] },
  },
  holds: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: { kept: 'An open order must be able to finish.' },
    inExport: { leftOut: 'It follows from the listings and offers.' },
    looseIds: { holderId: ['varies'] },
  },
  favourites: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: { by: ['ownerId'] },
  },
  pockets: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'hidden',
    inExport: 'archive',
    looseIds: { collectionId: ['collections'], formerCollectionId: ['collections'] },
  },
  itemValues: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: 'archive',
    looseIds: { sourceId: ['imports'] },
  },
  itemSales: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: 'archive',
  },
  itemSplits: {
    onItemDeletion: { removedBy: 'its foreign key; a root id only names a family' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It holds only ids.' },
    looseIds: { rootId: ['items'] },
  },
  itemJoins: {
    onItemDeletion: { removedBy: 'its foreign key; a root id only names a family' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo and later imports.' },
    looseIds: { rootId: ['items'] },
  },
  itemJoinRows: {
    onItemDeletion: 'cascade',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo.' },
  },
  bulkActions: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo, for a day.' },
  },
  bulkBatches: {
    onItemDeletion: { removedBy: 'the journal, when items are erased' },
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { leftOut: 'It serves Undo, for a day.' },
  },
};
