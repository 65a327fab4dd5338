export { importsArea } from './index.ts';
