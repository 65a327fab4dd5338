export { storiesArea } from './index.ts';
export { getStory, removeStory } from './service.ts';
