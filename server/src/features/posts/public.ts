export { postsArea } from './index.ts';
export { followedBy } from './following_sql.ts';
export { getPost, removePost } from './service.ts';
export { withdrawMedia } from './withdrawal_repository.ts';
export { commentExcerpt, commentPreview, commentVisible } from './comment_sql.ts';
export { newestPickups, postVisible } from './visibility_sql.ts';
