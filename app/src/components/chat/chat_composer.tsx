import { MAX_MESSAGE_LENGTH } from '@vitrine/domain/social/chat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { queueMessage } from '@/hooks/chat/outbox';
import { useCardDraft, type CardParams } from '@/hooks/chat/use_card_draft';
import { usePhotoDraft } from '@/hooks/chat/use_photo_draft';
import { useOnline } from '@/hooks/use_online';
import { TOUCH_TARGET } from '@/theme/theme';
import { ComposerRow } from './composer_row';

function Attached({
  title,
  hint,
  onRemove,
  children,
}: {
  title: string;
  hint?: string;
  onRemove(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Row>
      {children}
      <Column grow gap="none">
        <Text weight="semibold" numberOfLines={1}>
          {title}
        </Text>
        {hint && (
          <Text size="caption" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />
    </Row>
  );
}

interface Props {
  conversationId: string;
  cardParams: CardParams;
  onCardDone(): void;
}

export function ChatComposer({ conversationId, cardParams, onCardDone }: Props): ReactNode {
  const userId = useMe().id;
  const online = useOnline();
  const card = useCardDraft(cardParams);
  const { photo, choose, retry, clear } = usePhotoDraft();

  async function send(text: string): Promise<void> {
    await queueMessage(userId, { conversationId, text, imageUrl: photo?.url, ...card?.fields });
    clear();
    if (card) onCardDone();
  }

  return (
    <Column grow gap="sm">
      {card && (
        <Attached title={card.title} hint={card.hint} onRemove={onCardDone}>
          <Icon name="paperclip" />
        </Attached>
      )}
      {photo && (
        <Attached
          title="Photo"
          hint={photo.error ?? (photo.url ? 'Ready to send' : 'Uploading…')}
          onRemove={clear}
        >
          <Photo url={photo.file.uri} style={styles.thumb} />
          {photo.error && <Button needsNetwork compact variant="secondary" label="Retry" onPress={retry} />}
        </Attached>
      )}
      <ComposerRow
        guarded
        multiline
        label="Message"
        maxLength={MAX_MESSAGE_LENGTH}
        mayBeEmpty={Boolean(card ?? photo)}
        disabled={photo && !photo.url}
        leading={<IconButton icon="image-plus" label="Add a photo" disabled={!online} onPress={choose} />}
        onSend={send}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ thumb: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
