import { openingOf } from '@vitrine/domain/core/wording';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/layout/list_row';
import { useOutbox } from '@/hooks/chat/outbox';
import { useNavigate } from '@/hooks/use_navigate';

/** Their chat may have left the inbox, as it does after a block. */
export function RefusedMessages(): ReactNode {
  const { navigate } = useNavigate();
  return useOutbox((outbox) => outbox.queue)
    .filter(({ refusal }) => refusal)
    .map(({ message }) => (
      <ListRow
        danger
        key={message.clientId}
        icon="message-alert-outline"
        label="Not sent"
        hint={openingOf(message.text ?? '') || 'An attachment'}
        onPress={() => navigate('Chat', { id: message.conversationId })}
      />
    ));
}
