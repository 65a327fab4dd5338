import type { AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Inbox: undefined;
    Chat: { id: string };
    /** Opens the chat with `userId`, or asks with whom, with a card ready to send. */
    NewMessage: { userId?: string; listingId?: string; itemId?: string; collectionId?: string };
  }
}

export const chatArea: AppArea = { screens: [] };
