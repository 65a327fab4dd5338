export { deletionArea } from './index.ts';
