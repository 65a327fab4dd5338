import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoCropper } from '@/components/media/photo_cropper';
import { PhotoZoom } from '@/components/media/photo_zoom';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { Menu } from '@/components/ui/overlays/menu';
import { Photo } from '@/components/ui/photo';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Tappable } from '@/components/ui/controls/tappable';
import { usePhotoUrls } from '@/hooks/collections/adding/draft_photos';
import { photoEdits } from '@/hooks/collections/adding/photo_edits';
import { retryNow, useQueue } from '@/hooks/collections/adding/queue';
import { BORDER, space } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import type { Draft, DraftPhoto } from '@/types/draft';

interface Props {
  draft: Draft;
  photo: DraftPhoto;
  edge: number;
}

/** One of a draft's photos, with its upload and its menu of edits. */
export function PhotoTile({ draft, photo, edge }: Props): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState<'menu' | 'zoom' | 'crop' | null>(null);
  const progress = useQueue((queue) => queue.progress[photo.id]);
  const failure = useQueue((queue) => queue.failures[photo.id]);
  const urls = usePhotoUrls(draft.photos);
  const index = draft.photos.indexOf(photo);
  const url = urls[index] ?? '';
  const name = `Photo ${index + 1}`;
  const edits = photoEdits(draft.id, photo);
  const close = (): void => setOpen(null);
  return (
    <View style={{ width: edge }}>
      <Tappable
        label={`Edit photo ${index + 1}`}
        onPress={() => setOpen('menu')}
        style={[styles.tile, { height: edge }, failure && styles.failed]}
      >
        <Photo url={url} size={edge > 120 ? 'medium' : 'thumb'} style={StyleSheet.absoluteFill} />
        <View style={styles.pencil}>
          <Icon name="pencil" size={14} />
        </View>
      </Tappable>
      {index === 0 && urls.length > 1 && (
        <View style={styles.first}>
          <Badge strong label="First" />
        </View>
      )}
      {!photo.url && (
        <View style={styles.upload}>
          {failure ? (
            <Button compact variant="danger" icon="refresh" label="Retry" onPress={retryNow} />
          ) : (
            <ProgressBar label={`Uploading photo ${index + 1}`} done={progress ?? 0} />
          )}
        </View>
      )}
      <Menu
        open={open === 'menu'}
        title={name}
        // The sheet also reports its closing after an action has opened something else.
        onClose={() => setOpen((shown) => (shown === 'menu' ? null : shown))}
        actions={[
          { label: 'Zoom', icon: 'magnify-plus-outline', onPress: () => setOpen('zoom') },
          index > 0 && { label: 'Make it the first', icon: 'star-outline', onPress: () => edits.moveTo(0) },
          index > 1 && { label: 'Move earlier', icon: 'arrow-left', onPress: () => edits.moveTo(index - 1) },
          index < urls.length - 1 && {
            label: 'Move later',
            icon: 'arrow-right',
            onPress: () => edits.moveTo(index + 1),
          },
          { label: 'Rotate', icon: 'rotate-right', onPress: edits.rotate },
          { label: 'Crop', icon: 'crop', onPress: () => setOpen('crop') },
          { label: 'Replace', icon: 'image-edit-outline', onPress: () => edits.replace('library') },
          { label: 'Remove', icon: 'delete-outline', danger: true, onPress: edits.remove },
        ]}
      />
      {open === 'zoom' && <PhotoZoom urls={urls} first={index} onClose={close} />}
      {open === 'crop' && (
        <PhotoCropper
          url={url}
          onClose={close}
          onCrop={(box) => {
            close();
            void edits.crop(box);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { borderWidth: BORDER, borderColor: colors.line, backgroundColor: colors.mount },
  failed: { borderColor: colors.danger },
  first: { position: 'absolute', top: space.xs, left: space.xs, pointerEvents: 'none' },
  pencil: { alignSelf: 'flex-end', margin: BORDER, padding: space.xs, backgroundColor: colors.background },
  upload: { position: 'absolute', left: space.xs, right: space.xs, bottom: space.xs },
}));
