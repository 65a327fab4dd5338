export { notificationsArea } from './index.ts';
export { markReadAbout, notify } from './service.ts';
