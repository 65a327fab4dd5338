export { moderationArea } from './index.ts';
export { makeModerator } from './standing_repository.ts';
