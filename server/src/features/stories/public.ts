export { storiesArea } from './index.ts';
