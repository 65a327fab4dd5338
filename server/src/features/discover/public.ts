export { discoverArea } from './index.ts';
