export { liveArea } from './index.ts';
export { getLive, removeLive } from './service.ts';
