import type { ReactNode } from 'react';
import { ChatComposer } from '@/components/chat/chat_composer';
import { MessageList } from '@/components/chat/message_list';
import { shownData } from '@/components/ui/feedback/loaded';
import { MoreButton } from '@/components/ui/overlays/menu';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { useConversation } from '@/hooks/chat/use_chat';
import { useSafetyActions } from '@/hooks/people/use_safety_actions';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { isRefusal } from '@/utils/request_error';

export default function ChatScreen({ params: { id, ...card } }: ScreenProps<'Chat'>): ReactNode {
  const navigation = useNavigate();
  const myId = useMe().id;
  const conversation = useConversation(id);
  const other = shownData(conversation)?.other;
  const userId = other?.id ?? myId;
  const safety = useSafetyActions({ targetKind: 'user', targetId: userId, userId });
  const menu = other && (
    <MoreButton
      label="Chat options"
      title={other.handle}
      actions={[
        {
          label: 'View profile',
          icon: 'account-outline',
          onPress: () => navigation.navigate('User', { id: userId }),
        },
        ...safety,
      ]}
    />
  );
  const composer = !isRefusal(conversation.error) && (
    <ChatComposer conversationId={id} cardParams={card} onCardDone={() => navigation.replaceParams({ id })} />
  );
  return (
    <Screen title={other?.handle ?? 'Chat'} actions={menu} footer={composer}>
      <MessageList conversationId={id} />
    </Screen>
  );
}
