import { MIXED_SHAPE } from '@vitrine/domain/core/shapes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, type TappableProps } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { ART_RADIUS, space } from '@/theme/theme';
import { Row } from './layout';

export interface PieceTileProps extends Omit<TappableProps, 'children' | 'label'> {
  /** From `KIND_SHAPES`, where a list is of one kind. */
  shape?: number;
  title: string;
  caption?: string;
  /** At the caption's end, such as "×3". */
  mark?: ReactNode;
  /** Under the caption, such as a price. */
  badges?: ReactNode;
  /** The last line, such as "You want this". */
  note?: ReactNode;
  children: ReactNode;
}

export function Note({ children }: { children: ReactNode }): ReactNode {
  if (typeof children !== 'string') return children;
  return (
    <Text size="caption" weight="semibold" color="accent" numberOfLines={2}>
      {children}
    </Text>
  );
}

/** An item or a listing: the art with nothing on it, and the words beneath. */
export function PieceTile({
  shape = MIXED_SHAPE,
  title,
  caption,
  mark,
  badges,
  note,
  children,
  ...rest
}: PieceTileProps): ReactNode {
  return (
    <Tappable label={null} {...rest}>
      <View style={[styles.art, { aspectRatio: shape }]}>{children}</View>
      <Text size="small" weight="bold" numberOfLines={1}>
        {title}
      </Text>
      <Row gap="xs">
        <Text size="caption" color="muted" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        {mark}
      </Row>
      <Row wrap gap="xs" style={styles.badges}>
        {badges}
        <Note>{note}</Note>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  art: { marginBottom: space.xs, borderRadius: ART_RADIUS, overflow: 'hidden' },
  caption: { flex: 1 },
  badges: { marginTop: 2 },
});
