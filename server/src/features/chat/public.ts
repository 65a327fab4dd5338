export { chatArea } from './index.ts';
