import { groupOf, numberLabel, type Details } from '@vitrine/domain/collections/item_fields';
import type { Category } from '@vitrine/domain/core/categories';
import type { PhotoSize } from '@vitrine/domain/core/media';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { KIND_ICONS } from '@/const/kind_icons';
import { space } from '@/theme/theme';
import { useTheme } from '@/theme/use_theme';

interface Piece {
  category: Category;
  photoUrls: readonly string[];
  placeholders?: readonly string[];
  details?: Details;
}

interface Props {
  item: Piece;
  size?: PhotoSize;
  eager?: boolean;
  /** Its name, for the placard, where no words stand beneath. A photo is then centred. */
  name?: string;
}

const PLACARD_TEXT = { color: 'onCard', centered: true, maxFontSizeMultiplier: 1.2 } as const;

function Placard({ item: { category, details = {} }, name }: Props): ReactNode {
  const { kindColors } = useTheme();
  const [number, words] = [numberLabel(details), name ?? groupOf(details)];
  return (
    <View style={[styles.fill, styles.placard, { backgroundColor: kindColors[category].edge }]}>
      {number ? (
        <Text {...PLACARD_TEXT} size={number.length > 5 ? 'small' : 'title'} weight="bold" numberOfLines={1}>
          {number}
        </Text>
      ) : (
        <View style={styles.icon}>
          <Icon name={KIND_ICONS[category]} size={28} color="onCard" />
        </View>
      )}
      {words ? (
        <Text {...PLACARD_TEXT} size="caption" numberOfLines={3}>
          {words}
        </Text>
      ) : null}
    </View>
  );
}

/** Fills its parent with a piece's first photo, whole and with no bars around it, or else with a placard. */
export function ItemArt({ item, name, ...photo }: Props): ReactNode {
  const [url] = item.photoUrls;
  if (!url) return <Placard item={item} name={name} />;
  return (
    <Photo
      url={url}
      {...photo}
      placeholder={item.placeholders?.[0]}
      position={name ? 'center' : 'bottom'}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  placard: { justifyContent: 'center', gap: 2, padding: space.xs },
  icon: { alignItems: 'center' },
});
