import { KIND_SHAPES } from '@vitrine/domain/core/shapes';
import { formatCount } from '@vitrine/domain/core/wording';
import type { Pickups, Post } from '@vitrine/domain/social/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ItemArt } from '@/components/collections/item_art';
import { Tappable } from '@/components/ui/controls/tappable';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { lineControl } from '@/theme/line_control';
import { ART_RADIUS, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';

const PLACES = [0, 1, 2];
const WANTED = 'You want this';

interface Props {
  post: Post;
  pickups: Pickups;
}

export function PickupsPanel({ post, pickups: { count, items, set } }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigate();
  const shown = items.slice(0, PLACES.length);
  const aspectRatio = Math.min(...shown.map(({ category }) => KIND_SHAPES[category]));
  const hasMore = count > shown.length;
  const more = formatCount(count - shown.length);
  return (
    <Column gap="none" style={styles.panel}>
      <Row style={styles.places}>
        {PLACES.map((place) => {
          const item = shown[place];
          if (!item) return <View key={place} style={styles.place} />;
          return (
            <Tappable
              key={item.id}
              label={item.photoUrls.length > 0 ? item.title + (item.wanted ? `, ${WANTED}` : '') : null}
              style={styles.place}
              onPress={() => navigation.push('Item', { id: item.id })}
            >
              <View style={[styles.art, { aspectRatio }]}>
                <ItemArt item={item} name={item.title} />
              </View>
              {item.wanted && (
                <Text size="caption" weight="bold" color="gold" centered maxFontSizeMultiplier={1.2}>
                  {WANTED}
                </Text>
              )}
            </Tappable>
          );
        })}
        {hasMore && (
          <Tappable
            label={`+${more} more`}
            style={styles.more}
            onPress={() => navigation.navigate('Post', { id: post.id })}
          >
            <Text size="small" weight="bold" color="gold" style={styles.tag}>
              +{more}
            </Text>
          </Tappable>
        )}
      </Row>
      {set && (
        <Tappable
          label={null}
          style={lineControl}
          onPress={() => navigation.push('Set', { id: set.id, userId: post.authorId })}
        >
          <Text size="small" color="onCard" numberOfLines={1} style={styles.setName}>
            {set.name}
          </Text>
          <Text size="small" color="onCard">
            {formatCount(set.owned)} of {formatCount(set.total)}
          </Text>
          <Column aria-hidden grow style={styles.bar}>
            <ProgressBar label={set.name} done={set.owned / (set.total || 1)} />
          </Column>
        </Tappable>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { paddingHorizontal: space.md },
  places: { alignItems: 'flex-start' },
  place: { flex: 1, gap: space.xs },
  art: { borderRadius: ART_RADIUS, overflow: 'hidden' },
  more: {
    position: 'absolute',
    right: 0,
    top: 0,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  setName: { flexShrink: 1 },
  bar: { minWidth: '30%' },
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, backgroundColor: colors.card },
}));
