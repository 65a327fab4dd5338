import { lazyBackground, screen, type AppArea } from '@/app/navigation/screen_entry';
import type { CardParams } from '@/hooks/chat/use_card_draft';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Inbox: undefined;
    Chat: { id: string } & CardParams;
    /** Opens the chat with `userId`, or asks with whom, with a card ready to send. */
    NewMessage: { userId?: string } & CardParams;
  }
}

export const chatArea: AppArea = {
  screens: [
    screen('Inbox', 'inbox', () => import('./inbox_screen')),
    screen('Chat', 'chats/:id', () => import('./chat_screen')),
    screen('NewMessage', 'new-message', () => import('./new_message_screen')),
  ],
  Background: lazyBackground(() => import('@/components/chat/chat_sync')),
};
