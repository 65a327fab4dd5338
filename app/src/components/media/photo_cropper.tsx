import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { pictureSource } from '@/hooks/media/picture_source';
import { BORDER, space, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { moveCorner, WHOLE_PHOTO, type Corner, type CropBox } from '@/utils/crop_box';
import { FullScreen } from './full_screen';

const CORNERS: Corner[] = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];
const STEP = 0.02;
const ARROWS: Record<string, [number, number]> = {
  ArrowLeft: [-STEP, 0],
  ArrowRight: [STEP, 0],
  ArrowUp: [0, -STEP],
  ArrowDown: [0, STEP],
};

interface Props {
  url: string;
  onCrop(box: CropBox): void;
  onClose(): void;
}

export function PhotoCropper({ url, onCrop, onClose }: Props): ReactNode {
  const styles = useStyles();
  const [box, setBox] = useState(WHOLE_PHOTO);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [aspect, setAspect] = useState(1);
  const grabbed = useRef({ x: 0, y: 0, box });
  const width = Math.min(room.width, room.height * aspect);
  const height = width / aspect;

  function grab({ nativeEvent }: GestureResponderEvent): void {
    grabbed.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, box };
  }

  function drag(corner: Corner, { nativeEvent }: GestureResponderEvent): void {
    const from = grabbed.current;
    setBox(
      moveCorner(
        from.box,
        corner,
        (nativeEvent.pageX - from.x) / width,
        (nativeEvent.pageY - from.y) / height,
      ),
    );
  }

  const controls = (
    <>
      <Button variant="secondary" label="Reset" onPress={() => setBox(WHOLE_PHOTO)} />
      <Button grow icon="crop" label="Crop" onPress={() => (box === WHOLE_PHOTO ? onClose() : onCrop(box))} />
    </>
  );
  const kept = {
    left: box.left * width,
    top: box.top * height,
    right: (1 - box.right) * width,
    bottom: (1 - box.bottom) * height,
  };
  const shade = {
    borderLeftWidth: kept.left,
    borderTopWidth: kept.top,
    borderRightWidth: kept.right,
    borderBottomWidth: kept.bottom,
  };
  return (
    <FullScreen title="Drag the corners" onClose={onClose} controls={controls}>
      <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
        <View style={{ width, height }}>
          <Image
            source={pictureSource(url, 'large')}
            accessibilityLabel=""
            onLoad={({ source }) => setAspect(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
          <View style={[styles.frame, kept]} />
          {CORNERS.map((corner) => (
            <View
              key={corner.join()}
              accessible
              tabIndex={0}
              role="button"
              aria-label={`Corner, ${corner.join(' ')}`}
              onStartShouldSetResponder={() => true}
              onResponderTerminationRequest={() => false}
              onResponderGrant={grab}
              onResponderMove={(event) => drag(corner, event)}
              onKeyDown={({ nativeEvent }) => {
                const step = ARROWS[nativeEvent.key];
                if (step) setBox(moveCorner(box, corner, ...step));
              }}
              style={[styles.handle, { top: box[corner[0]] * height, left: box[corner[1]] * width }]}
            >
              <View style={styles.knob} />
            </View>
          ))}
        </View>
      </View>
    </FullScreen>
  );
}

const useStyles = createStyles((colors) => ({
  room: { flex: 1, margin: space.xxl, alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  shade: { borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: BORDER, borderColor: colors.onCard },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    padding: space.md,
  },
  knob: { flex: 1, borderWidth: BORDER, borderColor: colors.line, backgroundColor: colors.gold },
}));
