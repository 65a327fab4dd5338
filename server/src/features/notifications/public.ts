export { notificationsArea } from './index.ts';
export { mailDueDigests } from './mail/digest_service.ts';
export { notifyOfReaction, reactionAlerted } from './reaction_service.ts';
export { newsVisible, type NotificationRow } from './repository.ts';
export { getSettings, markReadAbout, notificationView, notify } from './service.ts';
