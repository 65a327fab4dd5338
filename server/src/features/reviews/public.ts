export { reviewsArea } from './index.ts';
