import { KIND_SHAPES } from '@vitrine/domain/core/shapes';
import { formatCount } from '@vitrine/domain/core/wording';
import type { Pickups } from '@vitrine/domain/social/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemArt } from '@/components/collections/item_art';
import { Tappable } from '@/components/ui/controls/tappable';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { ART_RADIUS, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const PLACES = [0, 1, 2];

interface Props {
  postId: string;
  pickups: Pickups;
}

export function PickupsPanel({ postId, pickups: { count, items } }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const shown = items.slice(0, PLACES.length);
  const aspectRatio = Math.min(...shown.map(({ category }) => KIND_SHAPES[category]));
  const more = formatCount(count - shown.length);
  return (
    <Column gap="sm" style={styles.panel}>
      <Row>
        {PLACES.map((place) => {
          const item = shown[place];
          if (!item) return <View key={place} style={styles.place} />;
          return (
            <Tappable
              key={item.id}
              label={item.photoUrls.length > 0 ? item.title : null}
              style={[styles.place, { aspectRatio }]}
              onPress={() => navigation.push('Item', { id: item.id })}
            >
              <ItemArt item={item} name={item.title} />
            </Tappable>
          );
        })}
        {count > shown.length && (
          <Tappable
            label={`+${more} more`}
            style={styles.more}
            onPress={() => navigation.navigate('Post', { id: postId })}
          >
            <Text size="small" weight="bold" color="gold" style={styles.tag}>
              +{more}
            </Text>
          </Tappable>
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { paddingHorizontal: space.md },
  place: { flex: 1, borderRadius: ART_RADIUS, overflow: 'hidden' },
  more: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.xs,
  },
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: colors.card },
}));
