import {
  centreOf,
  clampPoint,
  distance,
  edgesOf,
  mapQuad,
  scaleQuad,
  type Point,
  type Quad,
} from '@vitrine/domain/collections/quads';
import { Fragment, useState, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';
import { Photo } from '@/components/ui/photo';
import { Tappable } from '@/components/ui/controls/tappable';
import { Text } from '@/components/ui/text';
import { heldOutline, type CutsAction, type CutsState } from '@/hooks/scans/cut_editing';
import { orderedCuts, type ScannedPage } from '@/hooks/scans/use_page_scan';
import { BORDER, TOUCH_TARGET } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { CornerHandle } from './corner_handle';

const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

function Outline({ quad, selected }: { quad: Quad; selected: boolean }): ReactNode {
  const styles = useStyles();
  return edgesOf(quad).map(([from, to], index) => {
    const length = distance(from, to);
    const place = {
      left: (from[0] + to[0] - length) / 2,
      top: (from[1] + to[1] - BORDER) / 2,
      width: length,
      transform: [{ rotate: `${Math.atan2(to[1] - from[1], to[0] - from[0])}rad` }],
    };
    return <View key={index} style={[styles.line, selected && styles.selectedLine, place]} />;
  });
}

interface Props {
  page: ScannedPage;
  state: CutsState;
  dispatch: Dispatch<CutsAction>;
}

/** The page with each cut's outline and number, and handles on the one being changed. */
export function PageCanvas({ page, state, dispatch }: Props): ReactNode {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = Math.max(
    0,
    Math.min((room.width - TOUCH_TARGET) / page.width, (room.height - TOUCH_TARGET) / page.height),
  );
  const [width, height] = [page.width * scale, page.height * scale];
  // Everything is placed within the stage, since Android ignores touches outside a parent.
  const [left, top] = [(room.width - width) / 2, (room.height - height) / 2];
  const onStage = (corners: Quad): Quad =>
    mapQuad(scaleQuad(corners, width, height), ([x, y]) => [x + left, y + top]);
  const onPage = ([x, y]: Point): Point => clampPoint([(x - left) / width, (y - top) / height]);
  const order = orderedCuts(page, state.cuts);
  const held = heldOutline(state);

  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Photo
        url={page.shown}
        size="large"
        label="The page"
        style={[styles.page, { left, top, width, height }]}
      />
      {state.cuts.map((cut, index) => {
        const quad = onStage(cut.corners);
        const [x, y] = centreOf(quad);
        const [number, selected] = [order.indexOf(cut) + 1, index === state.selected];
        return (
          <Fragment key={index}>
            <Outline quad={quad} selected={selected} />
            <Tappable
              label={`Outline ${number}`}
              onPress={() => dispatch({ type: 'select', index })}
              style={[styles.marker, { left: x, top: y }]}
            >
              <Text
                size="small"
                weight="bold"
                centered
                color={selected ? 'onGold' : 'gold'}
                maxFontSizeMultiplier={1.2}
                style={[styles.number, selected && styles.selectedLine]}
              >
                {number}
              </Text>
            </Tappable>
          </Fragment>
        );
      })}
      {held &&
        onStage(held).map((corner, moved) => (
          <CornerHandle
            key={moved}
            label={`${CORNER_NAMES[moved]} corner`}
            at={corner}
            onGrab={() => dispatch({ type: 'grab' })}
            onMove={(to) =>
              dispatch({
                type: 'drag',
                corners: mapQuad(held, (old, at) => (at === moved ? onPage(to) : old)),
              })
            }
          />
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stage: { flex: 1, minHeight: 160, backgroundColor: colors.mount },
  page: { position: 'absolute', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    height: BORDER,
    backgroundColor: colors.gold,
    boxShadow: `0 0 0 1px ${colors.scrim}`,
    pointerEvents: 'none',
  },
  selectedLine: { backgroundColor: colors.onCard },
  marker: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { minWidth: 26, borderWidth: BORDER, borderColor: colors.trim, backgroundColor: colors.card },
}));
