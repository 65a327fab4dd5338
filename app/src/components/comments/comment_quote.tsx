import type { CommentPreview } from '@vitrine/domain/social/comments';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/text';
import type { ColorRole } from '@/theme/theme';

interface Props {
  comment: NonNullable<CommentPreview['latestComment']>;
  color?: ColorRole;
}

export function CommentQuote({ comment: { handle, text }, color }: Props): ReactNode {
  return (
    <Text size="small" color={color ?? 'muted'} numberOfLines={1} style={styles.quote}>
      <Text size="small" weight="bold" color={color}>
        {handle}
      </Text>{' '}
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ quote: { flexShrink: 1 } });
