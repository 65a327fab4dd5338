export { importsArea } from './index.ts';
export { loadChecklistsForAll } from './lists/operator.ts';
