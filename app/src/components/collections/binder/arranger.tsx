import type { Collection } from '@vitrine/domain/collections/collections';
import type { Item } from '@vitrine/domain/collections/items';
import { pageCountOf } from '@vitrine/domain/collections/pocket_rules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice, choicesOf } from '@/components/ui/controls/chip';
import { Column, Row } from '@/components/ui/layout/layout';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useItemsAround } from '@/hooks/collections/binder/use_binder';
import { useRearranging, type Drop, type Step } from '@/hooks/collections/binder/use_rearranging';
import { useNavigate } from '@/hooks/use_navigate';
import { narrow, space } from '@/theme/theme';
import { binderGeometry, openPages } from '@/utils/binder_geometry';
import { ArrangeAllSheet } from './arrange_all_sheet';
import { Binder } from './binder';
import { DragBoard } from './drag_board';
import { PageTurner } from './page_turner';

const DROPS = choicesOf({ swap: 'Swap', insert: 'Insert' });
const AS_OWNER = {};

interface Picked {
  pocket: number;
  item: Item | undefined;
}

function prompt({ item }: Picked): string {
  return item
    ? `Choose a pocket for ${item.title}, on any page.`
    : 'Choose an item for this pocket, or close the gap.';
}

export function Arranger({
  collection,
  firstPage,
}: {
  collection: Collection;
  firstPage: number;
}): ReactNode {
  const navigation = useNavigate();
  const { id, pocketCount } = collection;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [turnedTo, onTurn] = useState(firstPage);
  const [action, setAction] = useState<Drop['action']>('swap');
  const [picked, setPicked] = useState<Picked>();
  const [arrangingAll, setArrangingAll] = useState(false);
  const { said, canUndo, apply } = useRearranging(collection);
  // One page more than is used, to move things on to.
  const pageCount = pageCountOf(collection) + 1;
  const page = Math.min(turnedTo, pageCount);
  const geometry = binderGeometry(collection, { ...room, width: room.width - 2 * space.lg });
  const turning = { geometry, page, pageCount, onTurn };
  const items = useItemsAround(id, AS_OWNER, openPages(geometry, page));

  function take(step: Step): void {
    setPicked(undefined);
    setArrangingAll(false);
    apply(step);
  }

  function drop(item: Item, pocket: number): void {
    if (pocket === item.pocket) setPicked(undefined);
    else take({ action, itemId: item.id, pocket });
  }

  function press(pocket: number, item: Item | undefined): void {
    if (picked?.item) drop(picked.item, pocket);
    else if (picked && item) drop(item, picked.pocket);
    else setPicked(picked?.pocket === pocket ? undefined : { pocket, item });
  }

  const footer = (
    <>
      {picked ? (
        <Button
          grow
          needsNetwork
          variant="secondary"
          label={picked.item ? 'Leave a gap here' : 'Close this gap'}
          disabled={picked.pocket >= pocketCount}
          onPress={() => take({ action: picked.item ? 'open_gap' : 'close_gap', pocket: picked.pocket })}
        />
      ) : (
        <Button
          grow
          needsNetwork
          variant="secondary"
          icon="sort"
          label="Arrange all"
          onPress={() => setArrangingAll(true)}
        />
      )}
      <Button
        label="Done"
        style={styles.done}
        onPress={() => navigation.popTo('Collection', { id, page: String(page) })}
      />
    </>
  );
  const undo = (
    <Button
      needsNetwork
      variant="quiet"
      icon="undo"
      label="Undo"
      disabled={!canUndo}
      onPress={() => take({ action: 'undo' })}
    />
  );

  return (
    <Screen editor title="Arrange" actions={undo} footer={footer}>
      <Column style={[narrow, styles.status]}>
        <Text role="status" size="small" color={picked ? 'text' : 'muted'} centered numberOfLines={2}>
          {picked ? prompt(picked) : (said ?? 'Drag an item, or choose it and then its new pocket.')}
        </Text>
      </Column>
      <View
        testID="binder-room"
        style={styles.room}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {room.width > 0 && (
          <DragBoard
            width={room.width}
            items={items}
            onLift={(item) => setPicked(item && { pocket: Number(item.pocket), item })}
            onDrop={drop}
            {...turning}
          >
            <Binder
              collectionId={id}
              view={AS_OWNER}
              width={room.width}
              picked={picked?.pocket ?? null}
              onPress={press}
              {...turning}
            />
          </DragBoard>
        )}
      </View>
      <Row spread gap="none" style={[narrow, styles.tools]}>
        <PageTurner {...turning} />
        <ChipChoice
          labelHidden
          label="When the pocket is taken"
          choices={DROPS}
          value={action}
          onChange={setAction}
        />
      </Row>
      {arrangingAll && (
        <ArrangeAllSheet collection={collection} onChoose={take} onClose={() => setArrangingAll(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 48, justifyContent: 'center', paddingHorizontal: space.lg },
  room: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  tools: { paddingRight: space.lg, paddingVertical: space.xs },
  done: { paddingHorizontal: space.xxl },
});
