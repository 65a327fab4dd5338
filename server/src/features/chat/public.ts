export { chatArea } from './index.ts';
export { getMessage, removeMessage } from './message_service.ts';
