import { entryText, type Entry, type EntryLabel } from '@vitrine/domain/checklists/checklists';
import type { Category } from '@vitrine/domain/core/categories';
import { formatMoney } from '@vitrine/domain/core/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Text } from '@/components/ui/text';
import { useCurrency } from '@/hooks/use_server_info';
import { BORDER, space } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

interface Props {
  entry: EntryLabel & Partial<Entry>;
  category: Category;
  /** Given while the slot can be ticked. */
  ticked?: boolean;
  onPress?(): void;
}

const SLOT_TEXT = { size: 'caption', centered: true, maxFontSizeMultiplier: 1.2 } as const;

/** A piece that is owned, or the dashed ghost of one that is missing. */
export function EntrySlot({ entry, category, ticked, onPress }: Props): ReactNode {
  const styles = useStyles();
  const { fill, edge } = useTheme().kindColors[category];
  const currency = useCurrency();
  const { number, name, variant, pieces = 0, item, forSale, wantId } = entry;
  const owned = ticked ?? pieces > 0;
  const price =
    forSale &&
    (forSale.lowestCents === null ? 'For sale' : `from ${formatMoney(forSale.lowestCents, currency)}`);
  const tag = !owned && (price ?? (wantId && 'Wanted'));
  const color = owned ? 'text' : 'muted';
  const photoUrl = owned && item?.photoUrl;
  const filled = photoUrl ? styles.mounted : { backgroundColor: fill, borderColor: edge };
  const frame = [styles.slot, owned ? filled : styles.ghost];
  const face = (
    <>
      {photoUrl ? (
        <Photo url={photoUrl} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          {number !== '' && (
            <Text
              {...SLOT_TEXT}
              size={number.length > 5 ? 'caption' : 'body'}
              weight="bold"
              color={color}
              numberOfLines={1}
            >
              {number.replace(/^#?/, '#')}
            </Text>
          )}
          {name !== '' && (
            <Text {...SLOT_TEXT} color={color} numberOfLines={3 - [variant, tag].filter(Boolean).length}>
              {name}
            </Text>
          )}
          {variant !== '' && (
            <Text {...SLOT_TEXT} weight="italic" color={color} numberOfLines={1}>
              {variant}
            </Text>
          )}
        </>
      )}
      {tag ? (
        <Text {...SLOT_TEXT} weight="bold" color="onGold" numberOfLines={2} style={styles.tag}>
          {tag}
        </Text>
      ) : null}
      {pieces > 1 && (
        <Text {...SLOT_TEXT} weight="bold" color="gold" style={styles.count}>
          ×{pieces}
        </Text>
      )}
      <View style={styles.corner}>
        {ticked && <Icon name="check-circle" size={18} />}
        {!owned && price && wantId ? <Icon name="star" size={14} color="accent" /> : null}
      </View>
    </>
  );
  if (!onPress) return <View style={frame}>{face}</View>;
  const spoken = [
    entryText(entry),
    owned ? `${Math.max(1, pieces)} owned` : 'missing',
    !owned && price,
    !owned && wantId && 'wanted',
  ];
  return (
    <Tappable
      label={spoken.filter(Boolean).join(', ')}
      {...(ticked !== undefined && { role: 'checkbox', 'aria-checked': ticked })}
      style={frame}
      onPress={onPress}
    >
      {face}
    </Tappable>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    aspectRatio: 5 / 7,
    justifyContent: 'center',
    padding: BORDER,
    borderWidth: BORDER,
    borderRadius: space.xs,
    overflow: 'hidden',
  },
  mounted: { borderWidth: 0, backgroundColor: colors.mount },
  ghost: { borderStyle: 'dashed', borderColor: colors.muted },
  tag: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.xs,
    paddingHorizontal: BORDER + 1,
    paddingVertical: 1,
    backgroundColor: colors.gold,
  },
  count: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    backgroundColor: colors.card,
  },
  corner: { position: 'absolute', top: BORDER, right: BORDER },
}));
