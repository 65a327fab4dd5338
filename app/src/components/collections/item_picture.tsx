import type { Category } from '@vitrine/domain/core/categories';
import type { PhotoSize } from '@vitrine/domain/core/media';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { KIND_ICONS } from '@/const/kind_icons';
import { useTheme } from '@/theme/use_theme';

interface Props {
  item: { category: Category; photoUrls: readonly string[]; placeholders?: readonly string[] };
  size?: PhotoSize;
  /** A fixed square. Without it, the picture fills its parent. */
  edge?: number;
  /** Shown under the icon, when there is no photo. */
  children?: ReactNode;
}

/** An item's first photo, whole, or else its kind's icon. */
export function ItemPicture({ item, size, edge, children }: Props): ReactNode {
  const { kindColors } = useTheme();
  const [url] = item.photoUrls;
  const frame = edge ? { width: edge, height: edge } : styles.fill;
  if (url) return <Photo url={url} size={size} placeholder={item.placeholders?.[0]} style={frame} />;
  return (
    <View style={[frame, styles.centre, { backgroundColor: kindColors[item.category].edge }]}>
      <Icon
        name={KIND_ICONS[item.category]}
        size={children ? 32 : Math.min(48, (edge ?? 96) / 2)}
        color="onCard"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
