export { scansArea } from './index.ts';
