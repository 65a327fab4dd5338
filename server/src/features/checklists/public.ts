export { checklistsArea } from './index.ts';
export { checklistsFor, entriesOfItem, entryInList } from './checklist_sql.ts';
export {
  entriesOf,
  linesOf,
  listUnwantedEntries,
  offersOfLine,
  placesInChecklist,
  type Sheet,
} from './entry_repository.ts';
export { joinListing, offersOf, onSaleTo, salePrice } from './for_sale_sql.ts';
export { setsNamed } from './hooks.ts';
export { storeChecklists, type LoadedSet } from './making/loading.ts';
export { deleteChecklistsOf, editChecklist } from './making/service.ts';
export { setsOfItems, setsShownBy } from './progress.ts';
export { listTrusted as listTrustedChecklists, type ChecklistRow } from './repository.ts';
export { getChecklist, listAllEntries, listEntries, openSheet } from './service.ts';
export type { StoredEntry } from './tables.ts';
export { trackChecklists } from './tracking/service.ts';
