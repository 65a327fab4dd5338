export { wantsArea } from './index.ts';
export { areWanted, countOpenWants } from './repository.ts';
export { addWants, listAllWants, publicWantsOf, removeWants } from './service.ts';
export { knownWanted } from './wanted_sql.ts';
