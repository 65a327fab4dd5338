export { activityArea } from './index.ts';
