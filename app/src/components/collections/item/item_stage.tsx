import type { Item } from '@vitrine/domain/collections/items';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PhotoZoom } from '@/components/media/photo_zoom';
import { Chip } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Tappable } from '@/components/ui/controls/tappable';
import { Row } from '@/components/ui/layout/layout';
import { Pager } from '@/components/ui/layout/pager';
import { Photo } from '@/components/ui/photo';
import type { Neighbours } from '@/hooks/collections/item/use_item_trail';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles, useTheme } from '@/theme/use_theme';
import { FlippingPhoto } from './flipping_photo';

const SHARE_OF_WINDOW = { tall: 0.72, usual: 0.42 };
const PLACARD_HEIGHT = 160;

interface Props {
  item: Item;
  neighbours?: Neighbours;
  width: number;
  /** No words need room beneath it. */
  tall: boolean;
}

/** An item's photos on its kind's colour. A swipe brings the next item of its list or, with no list, its next photo. */
export function ItemStage({ item, neighbours, width, tall }: Props): ReactNode {
  const styles = useStyles();
  const { fill, edge } = useTheme().kindColors[item.category];
  const photoHeight = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW[tall ? 'tall' : 'usual']);
  const [chosen, setChosen] = useState({ id: item.id, photo: 0, swipes: 0 });
  const [zoomed, setZoomed] = useState(false);
  if (chosen.id !== item.id) setChosen({ id: item.id, photo: 0, swipes: 0 });
  const urls = item.photoUrls;
  const shown = chosen.photo < urls.length ? chosen.photo : 0;
  const show = (photo: number, by = 0): void => setChosen({ ...chosen, photo, swipes: chosen.swipes + by });
  const list = (neighbours?.previous ?? neighbours?.next) && neighbours;

  const page = (piece: Item, photo: number, by = 0): ReactElement => (
    <FlippingPhoto
      key={`${piece.id} ${chosen.swipes + by}`}
      item={piece}
      shown={photo}
      height={urls.length > 0 ? photoHeight : PLACARD_HEIGHT}
      onZoom={() => setZoomed(true)}
    />
  );
  function beside(by: 1 | -1): ReactElement | undefined {
    if (!list) return urls[shown + by] ? page(item, shown + by, by) : undefined;
    const other = by > 0 ? list.next : list.previous;
    return other && page(other, 0);
  }

  return (
    <View style={[styles.stage, { backgroundColor: fill, borderColor: edge }]}>
      <View style={styles.middle}>
        <Pager
          width={width}
          previous={beside(-1)}
          current={page(item, shown)}
          next={beside(1)}
          onStep={list?.step ?? ((by) => show(shown + by, by))}
        />
        {list?.previous && (
          <IconButton
            repeatable
            icon="chevron-left"
            label="Previous item"
            onPress={() => list.step(-1)}
            style={styles.previous}
          />
        )}
        {list?.next && (
          <IconButton
            repeatable
            icon="chevron-right"
            label="Next item"
            onPress={() => list.step(1)}
            style={styles.next}
          />
        )}
      </View>
      <Row wrap gap="xs" style={styles.photos}>
        {urls.length > 2 &&
          urls.map((url, index) => (
            <Tappable
              key={index}
              role="radio"
              aria-checked={index === shown}
              label={`Photo ${index + 1}`}
              onPress={() => show(index)}
              style={[styles.thumb, index === shown && styles.current]}
            >
              <Photo url={url} style={styles.fill} />
            </Tappable>
          ))}
        {urls.length > 1 && (
          <Chip
            icon="rotate-3d-variant"
            label={shown === 0 ? 'Flip to the back' : 'Flip to the front'}
            onPress={() => show(shown === 0 ? 1 : 0)}
          />
        )}
      </Row>
      {zoomed && <PhotoZoom urls={urls} first={shown} onClose={() => setZoomed(false)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { paddingTop: space.lg, borderBottomWidth: BORDER },
  middle: { justifyContent: 'center' },
  previous: { position: 'absolute', left: 0 },
  next: { position: 'absolute', right: 0 },
  photos: { minHeight: space.lg, justifyContent: 'center', padding: space.xs },
  thumb: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: BORDER,
    borderWidth: BORDER,
    borderColor: colors.clear,
  },
  current: { borderColor: colors.text },
  fill: { flex: 1 },
}));
