export { liveArea } from './index.ts';
