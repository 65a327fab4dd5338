import type { Category } from '@vitrine/domain/core/categories';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER, space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';
import { Row } from './layout';
import { Tappable, type TappableProps } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';

interface Props extends Omit<TappableProps, 'children' | 'label'> {
  category: Category;
  title: string;
  caption?: string;
  /** At the caption's end, such as "×3". */
  mark?: ReactNode;
  /** Under the caption. */
  badges?: ReactNode;
  /** The picture, which gets a square. */
  children: ReactNode;
}

/** The frame of a collection or of a card in a chat, in its kind's colours. */
export function Tile({ category, title, caption, mark, badges, style, children, ...rest }: Props): ReactNode {
  const { kindColors } = useTheme();
  const { fill, edge } = kindColors[category];
  return (
    <Tappable
      label={null}
      style={[styles.tile, { backgroundColor: fill, borderColor: edge }, style]}
      {...rest}
    >
      <View style={[styles.picture, { borderColor: edge }]}>{children}</View>
      <Text size="small" weight="bold" numberOfLines={1}>
        {title}
      </Text>
      <Row gap="xs" style={styles.captionRow}>
        <Text size="caption" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        {mark}
      </Row>
      {badges && (
        <Row wrap gap="xs" style={styles.badges}>
          {badges}
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.xs, borderWidth: BORDER },
  picture: { aspectRatio: 1, marginBottom: space.xs, borderWidth: 1, overflow: 'hidden' },
  badges: { marginTop: space.xs },
  captionRow: { minHeight: 16 },
  caption: { flex: 1 },
});
