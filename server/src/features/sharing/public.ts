export { sharingArea } from './index.ts';
