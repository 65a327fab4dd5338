import { NO_USER_DATA, type Policies } from '#platform/database/policies.ts';

const forTrackers = { kept: 'Those who already track a checklist keep it, without its maker’s name.' };
const partOfChecklist = {
  onItemDeletion: 'unrelated',
  onAccountDeletion: forTrackers,
  onBlock: forTrackers,
} as const;
const ofOwn = { under: 'checklists', on: 'checklistId' } as const;

export const policies: Policies = {
  checklists: { ...partOfChecklist, inExport: { by: ['makerId'] } },
  checklistRevisions: {
    ...partOfChecklist,
    inExport: { ...ofOwn, omit: ['setKeys', 'bareKey', 'pieceGame', 'pieceYear'] },
  },
  checklistEntries: {
    ...partOfChecklist,
    inExport: {
      ...ofOwn,
      omit: ['pieceNumber', 'pieceName', 'pieceVariant', 'otherVariants', 'pieceLanguage', 'byName'],
    },
  },
  checklistTrackers: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
  },
  setStamps: { ...NO_USER_DATA, onAccountDeletion: 'cascade' },
};
