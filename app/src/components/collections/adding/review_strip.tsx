import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import { usePhotoUrls } from '@/hooks/collections/adding/draft_photos';
import { holdUpOf, useQueue } from '@/hooks/collections/adding/queue';
import type { Review } from '@/hooks/collections/adding/use_review';
import { space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { Draft } from '@/types/draft';

const PITCH = TOUCH_TARGET + space.xs;

function Thumbnail({ review, draft, index }: { review: Review; draft: Draft; index: number }): ReactNode {
  const styles = useStyles();
  const [url = ''] = usePhotoUrls(draft.photos);
  const failed = useQueue(({ failures }) => Boolean(holdUpOf(draft, failures)));
  const added = review.added.includes(draft);
  const current = draft === review.current;
  return (
    <Tappable
      label={`Item ${index + 1}${added ? ', added' : ''}${failed ? ', not uploaded' : ''}`}
      aria-current={current}
      disabled={added}
      onPress={() => review.show(draft)}
      style={[styles.thumbnail, failed && styles.failed, current && styles.current]}
    >
      <Photo url={url} style={styles.photo} />
    </Tappable>
  );
}

/** Every item of the run, with the one under review kept in view. */
export function ReviewStrip({ review }: { review: Review }): ReactNode {
  const styles = useStyles();
  const list = useRef<FlatList<Draft>>(null);
  const position = review.all.findIndex((draft) => draft === review.current);
  const firstShown = Math.max(0, position - 2);
  useEffect(
    () => list.current?.scrollToOffset({ offset: firstShown * PITCH, animated: false }),
    [firstShown],
  );
  return (
    <FlatList
      ref={list}
      horizontal
      data={review.all}
      initialScrollIndex={firstShown}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: PITCH, offset: index * PITCH })}
      renderItem={({ item, index }) => <Thumbnail review={review} draft={item} index={index} />}
      style={styles.strip}
    />
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbnail: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginRight: space.xs,
    borderWidth: 3,
    borderColor: colors.clear,
  },
  photo: { flex: 1, backgroundColor: colors.mount },
  current: { borderColor: colors.trim },
  failed: { borderColor: colors.danger },
}));
