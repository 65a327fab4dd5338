export { sharingArea } from './index.ts';
export { typefaceFor, type Typeface } from './pages/typeface.ts';
