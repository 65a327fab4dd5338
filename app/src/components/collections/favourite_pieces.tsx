import { MAX_FAVOURITES } from '@vitrine/domain/collections/favourites';
import { MIXED_SHAPE } from '@vitrine/domain/core/shapes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { useOpenItem } from '@/hooks/collections/item/use_item_trail';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { useFavourites } from '@/hooks/collections/use_favourites';
import { usePageWidth } from '@/hooks/use_page_width';
import { ART_RADIUS, BORDER, NARROW_WIDTH, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { ItemArt } from './item_art';

/** The showcase at the top of a profile. */
export function FavouritePieces({ userId, as }: { userId: string; as?: 'visitor' }): ReactNode {
  const styles = useStyles();
  const items = useFavourites(userId, as);
  const open = useOpenItem({ items }, { as });
  const hidden = useCollectionsOf(userId, as).data?.filter(({ visibility }) => visibility !== 'community');
  const isWide = usePageWidth() > NARROW_WIDTH;
  // On their own profile, collectors are on the way to their collections, which two rows would push off a phone.
  const isBrief = useMe().id === userId && !as && !isWide && items.length > 4;
  const across = isWide || isBrief ? MAX_FAVOURITES : items.length === 4 ? 4 : 3;
  if (items.length === 0) return null;
  return (
    <Row wrap gap="none" role="group" aria-label="Favourite pieces" style={styles.showcase}>
      {items.map((item) => (
        <Tappable
          key={item.id}
          label={isBrief ? item.title : null}
          onPress={() => open(item)}
          style={[styles.piece, { width: `${Math.floor(1000 / across) / 10}%` }]}
        >
          <View aria-hidden style={styles.art}>
            <ItemArt item={item} />
          </View>
          <Row gap="xs" style={styles.label}>
            {hidden?.some(({ id }) => id === item.collectionId) && (
              <Icon name="lock" size={12} color="gold" label="Only you see this" />
            )}
            {!isBrief && (
              <Text size="caption" color="onCard" numberOfLines={1} style={styles.title}>
                {item.title}
              </Text>
            )}
          </Row>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  showcase: {
    justifyContent: 'center',
    maxWidth: 840,
    marginTop: space.sm,
    padding: 6,
    borderWidth: BORDER,
    borderRadius: space.md,
    borderColor: colors.trim,
    backgroundColor: colors.binder,
  },
  piece: { padding: space.xs, gap: space.xs },
  art: { aspectRatio: MIXED_SHAPE, borderRadius: ART_RADIUS, overflow: 'hidden' },
  label: { justifyContent: 'center' },
  title: { flexShrink: 1 },
}));
