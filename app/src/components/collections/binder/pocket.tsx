import { MARK_LABELS, priceOf, type Item } from '@vitrine/domain/collections/items';
import { pocketLabel } from '@vitrine/domain/collections/pocket_rules';
import { formatMoney } from '@vitrine/domain/core/money';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ART_RADIUS } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { pocketCorner, type BinderGeometry } from '@/utils/binder_geometry';
import { ItemArt } from '../item_art';

/** Wider than this, a thumbnail would look soft. */
const THUMB_WIDTH = 200;

export interface SharedByPockets {
  geometry: BinderGeometry;
  onPress(pocket: number, item: Item | undefined): void;
}

interface Props extends SharedByPockets {
  pocket: number;
  item: Item | undefined;
  currency: string;
  /** Given only while arranging. */
  picked: boolean | undefined;
}

export const Pocket = memo(function Pocket({
  pocket,
  item,
  currency,
  picked,
  geometry,
  onPress,
}: Props): ReactNode {
  const styles = useStyles();
  const { perPage, pocket: size, artHeight } = geometry;
  const place = [styles.place, size, pocketCorner(geometry, pocket)];
  const sleeve = [styles.sleeve, { height: artHeight }, !item && styles.empty, picked && styles.picked];
  if (!item && picked === undefined) return <View style={[place, sleeve]} />;
  const cents = item ? priceOf(item) : null;
  const price = cents === null ? undefined : formatMoney(cents, currency);
  return (
    <Tappable
      testID="pocket"
      label={[
        item?.title ?? 'Empty',
        price,
        item?.mark && MARK_LABELS[item.mark],
        pocketLabel(pocket, perPage),
        picked && 'picked',
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(pocket, item)}
      style={place}
    >
      <View aria-hidden style={sleeve}>
        {item && (
          <ItemArt eager item={item} name={item.title} size={size.width > THUMB_WIDTH ? 'medium' : 'thumb'} />
        )}
      </View>
      {item?.mark && (
        <View style={[styles.mark, styles[item.mark]]}>
          <Icon name={item.mark === 'wanted' ? 'star' : 'check'} size={14} color="onGold" />
        </View>
      )}
      {price && (
        <Text
          size="caption"
          weight="bold"
          color="gold"
          centered
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={styles.price}
        >
          {price}
        </Text>
      )}
    </Tappable>
  );
});

const useStyles = createStyles((colors) => ({
  place: { position: 'absolute' },
  sleeve: { borderRadius: ART_RADIUS, overflow: 'hidden' },
  empty: { borderWidth: 1, borderColor: colors.seam },
  picked: {
    boxShadow: `0 0 0 2px ${colors.binder}, 0 0 0 5px ${colors.gold}`,
    transform: [{ scale: 0.9 }, { rotate: '-3deg' }],
  },
  mark: { position: 'absolute', top: -3, right: -3, padding: 2, borderRadius: 999 },
  wanted: { backgroundColor: colors.gold },
  owned: { backgroundColor: colors.success },
  price: { marginTop: 2 },
}));
