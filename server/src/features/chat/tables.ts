import type { CardKind } from '@vitrine/domain/social/chat';

declare module '#platform/database/tables.ts' {
  interface Tables {
    conversations: {
      id: string;
      firstId: string;
      secondId: string;
      lastMessageId: string | null;
      lastMessageAt: Date | null;
    };
    messages: {
      id: string;
      conversationId: string;
      senderId: string;
      recipientId: string;
      clientId: string;
      text: string;
      imageId: string | null;
      cardKind: CardKind | null;
      cardId: string | null;
      linkKey: string | null;
      read: boolean;
      sentAt: Date;
    };
  }
}
