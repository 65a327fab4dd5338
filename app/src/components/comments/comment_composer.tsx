import { COMMENT_LIMITS, type Comment } from '@vitrine/domain/social/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ComposerRow } from '@/components/chat/composer_row';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useMentions } from '@/hooks/comments/use_mentions';
import { useOnline } from '@/hooks/use_online';

interface Props {
  answered?: Comment;
  /** The handles of those in the thread. */
  nearby: string[];
  onStopAnswering(): void;
  onSend(text: string): Promise<unknown>;
}

function Mentions({
  typed,
  nearby,
  onPick,
}: {
  typed: string;
  nearby: string[];
  onPick(text: string): void;
}): ReactNode {
  const offered = useMentions(typed, nearby);
  if (offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map(({ handle, text }) => (
        <Chip key={handle} label={`@${handle}`} onPress={() => onPick(text)} />
      ))}
    </ChipRow>
  );
}

export function CommentComposer({ answered, nearby, onStopAnswering, onSend }: Props): ReactNode {
  return (
    <Column grow gap="xs">
      {answered && (
        <Row>
          <Text size="small" color="muted" numberOfLines={2} style={styles.quote}>
            Replying to {answered.author.handle}: {answered.text}
          </Text>
          <IconButton icon="close" label="Cancel the reply" onPress={onStopAnswering} />
        </Row>
      )}
      <ComposerRow
        guarded
        multiline
        label={answered ? 'Write a reply' : 'Write a comment'}
        maxLength={COMMENT_LIMITS.text}
        disabled={!useOnline()}
        focusFor={answered?.id}
        above={(typed, retype) => <Mentions typed={typed} nearby={nearby} onPick={retype} />}
        onSend={onSend}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ quote: { flex: 1 } });
