import type { Post } from '@vitrine/domain/social/posts';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PhotoCarousel } from '@/components/media/photo_viewer';
import { VideoPlayer } from '@/components/media/video_player';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { useViewAs } from '@/hooks/sharing/use_view_as';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER, CARD_RADIUS, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';

/** A post's media and tagged items, on the colour of their kind. */
export function PostPanel({ post }: { post: Post }): ReactNode {
  const { kindColors } = useTheme();
  const styles = useStyles();
  const { navigate } = useNavigate();
  const viewAs = useViewAs();
  const { media, taggedItems, taggedCollection } = post;
  const [first] = media;
  const [featured, ...others] = taggedItems;
  if (!first && !featured) return null;
  const category = featured?.category ?? taggedCollection?.category ?? 'other';
  const { fill } = kindColors[category];
  return (
    <View style={[styles.panel, { backgroundColor: fill }]}>
      {first?.kind === 'video' && (
        <VideoPlayer url={first.url} posterUrl={first.posterUrl} style={styles.video} />
      )}
      {first?.kind === 'photo' && (
        <View style={styles.photos}>
          <PhotoCarousel
            urls={media.map(({ url }) => url)}
            placeholders={media.map(({ placeholder }) => placeholder)}
            category={category}
          />
        </View>
      )}
      {featured && (
        <View style={[styles.tags, { backgroundColor: fill }, first?.kind !== 'photo' && styles.apart]}>
          <Tappable
            label={null}
            onPress={() => navigate('Item', { id: featured.id, ...viewAs })}
            style={styles.featured}
          >
            <Text size="title" weight="bold" centered numberOfLines={2}>
              {featured.title}
            </Text>
            {featured.tags.length > 0 && (
              <Text size="small" centered numberOfLines={1}>
                {featured.tags.map((tag) => `#${tag}`).join(' ')}
              </Text>
            )}
          </Tappable>
          <ChipRow>
            {others.map(({ id, title }) => (
              <Chip
                key={id}
                icon="tag-outline"
                label={title}
                onPress={() => navigate('Item', { id, ...viewAs })}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { overflow: 'hidden', borderWidth: BORDER, borderColor: colors.trim, borderRadius: CARD_RADIUS },
  // Tucks the carousel's rule out of sight.
  photos: { marginBottom: -BORDER },
  video: { height: 320 },
  tags: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  apart: { paddingTop: space.sm },
  featured: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
