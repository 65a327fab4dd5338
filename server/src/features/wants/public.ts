export { wantsArea } from './index.ts';
export { areWanted } from './repository.ts';
export { addWants, listAllWants, publicWantsOf } from './service.ts';
export { knownWanted } from './wanted_sql.ts';
