import type { Item } from '@vitrine/domain/collections/items';
import { KIND_SHAPES } from '@vitrine/domain/core/shapes';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/controls/tappable';
import { Photo } from '@/components/ui/photo';
import { ART_RADIUS, TOUCH_TARGET } from '@/theme/theme';
import { glide } from '@/utils/glide';
import { ItemArt } from '../item_art';

const FLIP_MS = 420;

interface Props {
  item: Item;
  /** Which photo faces up. The first is the front, and any other is on its back. */
  shown: number;
  height: number;
  onZoom(): void;
}

export function FlippingPhoto({ item, shown, height, onZoom }: Props): ReactNode {
  const { photoUrls, placeholders } = item;
  const [turn] = useState(() => new Animated.Value(Math.sign(shown)));
  const [back, setBack] = useState(1);
  if (shown > 0 && shown !== back) setBack(shown);
  useEffect(() => glide(turn, Math.sign(shown), FLIP_MS), [turn, shown]);

  if (photoUrls.length === 0) {
    return (
      <View style={[styles.placard, { height, aspectRatio: KIND_SHAPES[item.category] }]}>
        <ItemArt item={item} />
      </View>
    );
  }
  return (
    <Tappable
      label={`Zoom in on photo ${shown + 1} of ${photoUrls.length}`}
      onPress={onZoom}
      style={[styles.piece, { height }]}
    >
      {[0, back].map((index, face) => {
        const url = photoUrls[index];
        const rotateY = turn.interpolate({ inputRange: [face, face + 1], outputRange: ['0deg', '180deg'] });
        // The thumbnail is likely on the device, and shows until the larger one does.
        return (
          url && (
            <Animated.View
              key={face}
              style={[styles.face, { transform: [{ perspective: 1200 }, { rotateY }] }]}
            >
              <Photo eager url={url} placeholder={placeholders[index]} style={StyleSheet.absoluteFill} />
              <Photo eager url={url} size="medium" style={StyleSheet.absoluteFill} />
            </Animated.View>
          )
        );
      })}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  piece: { marginHorizontal: TOUCH_TARGET },
  face: { position: 'absolute', inset: 0, backfaceVisibility: 'hidden' },
  placard: { alignSelf: 'center', borderRadius: ART_RADIUS, overflow: 'hidden' },
});
