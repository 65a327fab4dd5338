import type { Item } from '@vitrine/domain/collections/items';
import { firstPocketOf } from '@vitrine/domain/collections/pocket_rules';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useDrag, type Drag } from '@/hooks/use_drag';
import { ART_RADIUS } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { openPages, PAGE_MARGIN, pocketAt, pocketCorner, type BinderGeometry } from '@/utils/binder_geometry';
import { ItemArt } from '../item_art';
import type { Turning } from './binder';

const DRAG_STARTS = 6;
const TURN_AFTER_MS = 700;

interface Props extends Turning {
  geometry: BinderGeometry;
  width: number;
  /** At least those on the open pages. */
  items: readonly Item[];
  onLift(item: Item | undefined): void;
  onDrop(item: Item, pocket: number): void;
  children: ReactNode;
}

/** Lets the items of the binder inside it be dragged. One that is held at the binder's side turns the page. */
export function DragBoard({
  geometry,
  width,
  items,
  page,
  pageCount,
  onTurn,
  onLift,
  onDrop,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const board = useRef<ComponentRef<typeof View>>(null);
  const [position] = useState(() => new Animated.ValueXY());
  const [held, setHeld] = useState<Item>();
  const [over, setOver] = useState<number>();
  const [side, setSide] = useState(0);
  const [first] = openPages(geometry, page);
  const firstPocket = firstPocketOf(first, geometry.perPage);
  const binderWidth = geometry.pages * geometry.page.width;
  const margin = (width - binderWidth) / 2;

  /** From the binder's top left corner. */
  function pointOf({ x, y, dx, dy }: Drag): [number, number] {
    const { left = 0, top = 0 } = board.current?.getBoundingClientRect() ?? {};
    return [x + dx - left - margin, y + dy - top];
  }

  function itemAtStart(drag: Drag): Item | undefined {
    const at = pocketAt(geometry, ...pointOf({ ...drag, dx: 0, dy: 0 }));
    return items.find(({ pocket }) => at !== undefined && pocket === firstPocket + at);
  }

  const dragging = useDrag({
    claims: (drag) => Math.hypot(drag.dx, drag.dy) > DRAG_STARTS && itemAtStart(drag) !== undefined,
    onStart(drag) {
      setHeld(itemAtStart(drag));
      onLift(itemAtStart(drag));
    },
    onMove(drag) {
      const [x, y] = pointOf(drag);
      position.setValue({ x: margin + x - geometry.pocket.width / 2, y: y - geometry.artHeight / 2 });
      setOver(pocketAt(geometry, x, y));
      setSide(Number(x > binderWidth - PAGE_MARGIN) - Number(x < PAGE_MARGIN));
    },
    onEnd(drag) {
      const at = drag && pocketAt(geometry, ...pointOf(drag));
      setHeld(undefined);
      setSide(0);
      if (held && at !== undefined) onDrop(held, firstPocket + at);
      else onLift(undefined);
    },
  });

  const turn = useEffectEvent(onTurn);
  const beyond = first + side * geometry.pages;
  useEffect(() => {
    if (side === 0 || beyond < 1 || beyond > pageCount) return;
    const timer = setTimeout(() => turn(beyond), TURN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [side, beyond, pageCount]);

  const art = { width: geometry.pocket.width, height: geometry.artHeight };
  return (
    <View ref={board} {...dragging} style={styles.board}>
      <View style={held && styles.unpressable}>{children}</View>
      {held && over !== undefined && (
        <View
          style={[
            styles.target,
            art,
            pocketCorner(geometry, over),
            { marginLeft: margin + Math.floor(over / geometry.perPage) * geometry.page.width },
          ]}
        />
      )}
      {held && (
        <Animated.View
          aria-hidden
          style={[
            styles.held,
            art,
            { transform: [...position.getTranslateTransform(), { rotate: '-4deg' }, { scale: 0.85 }] },
          ]}
        >
          <ItemArt item={held} name={held.title} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  board: { zIndex: 1, ...Platform.select<object>({ web: { touchAction: 'none' } }) },
  unpressable: { pointerEvents: 'none' },
  target: { position: 'absolute', borderRadius: ART_RADIUS, boxShadow: `0 0 0 3px ${colors.gold}` },
  held: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: ART_RADIUS,
    overflow: 'hidden',
    boxShadow: `0 8px 20px ${colors.black}`,
  },
}));
