import { NO_USER_DATA, type Policies } from '#platform/database/policies.ts';

const forTrackers = { kept: 'Those who already track a checklist keep it, without its maker’s name.' };
const partOfChecklist = {
  onItemDeletion: 'unrelated',
  onAccountDeletion: forTrackers,
  onBlock: forTrackers,
  inExport: { leftOut: 'A checklist is exported from its own screen, as a sheet that can be loaded again.' },
} as const;

export const policies: Policies = {
  checklists: { ...partOfChecklist, inExport: { by: ['makerId'] } },
  checklistRevisions: partOfChecklist,
  checklistEntries: { ...partOfChecklist, inExport: { under: 'checklists', on: 'checklistId' } },
  checklistTrackers: {
    onItemDeletion: 'unrelated',
    onAccountDeletion: 'cascade',
    onBlock: 'unrelated',
    inExport: { by: ['userId'] },
  },
  setStamps: { ...NO_USER_DATA, onAccountDeletion: 'cascade' },
};
