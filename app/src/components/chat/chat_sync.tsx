import { useChatSync } from '@/hooks/chat/use_chat_sync';

export default function ChatSync(): null {
  useChatSync();
  return null;
}
