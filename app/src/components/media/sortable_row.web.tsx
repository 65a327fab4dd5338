import { closestCenter, DndContext, MouseSensor, TouchSensor, useSensor, useSensors } from '@dnd-kit/core';
import { SortableContext, useSortable } from '@dnd-kit/sortable';
import { CSS } from '@dnd-kit/utilities';
import type { ReactNode, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout/layout';
import type { SortableRowProps } from './sortable_row';

// A tap still opens an entry, and a swipe still scrolls the page.
const BY_MOUSE = { activationConstraint: { distance: 6 } };
const BY_TOUCH = { activationConstraint: { delay: 250, tolerance: 8 } };

// The library would read ids aloud. A screen reader reorders from an entry's menu.
const nothing = (): undefined => undefined;
const SILENT = { onDragStart: nothing, onDragOver: nothing, onDragEnd: nothing, onDragCancel: nothing };

function Draggable({ id, children }: { id: string; children: ReactNode }): ReactNode {
  const { setNodeRef, listeners, transform, transition, isDragging } = useSortable({ id });
  // React also brings here the events of an entry's dialogs, which stand elsewhere in the page.
  const start = (name: string) => (event: SyntheticEvent) =>
    event.currentTarget.contains(event.target as Node) && listeners?.[name]?.(event);
  return (
    <div
      ref={setNodeRef}
      onMouseDown={start('onMouseDown')}
      onTouchStart={start('onTouchStart')}
      style={{
        transform: CSS.Translate.toString(transform),
        transition,
        zIndex: isDragging ? 1 : 0,
        WebkitTouchCallout: 'none',
      }}
    >
      {children}
    </div>
  );
}

/** The phone's library would bring the animation libraries into the first screen's bundle. */
export default function SortableRow({ entries, centered, render, onMove }: SortableRowProps): ReactNode {
  const sensors = useSensors(useSensor(MouseSensor, BY_MOUSE), useSensor(TouchSensor, BY_TOUCH));
  const ids = entries.map(({ id }) => id);
  const place = (id: string | number): number => ids.indexOf(String(id));
  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements: SILENT }}
      onDragEnd={({ active, over }) => {
        const entry = entries[place(active.id)];
        if (entry && over && over.id !== active.id) onMove(entry, place(over.id));
      }}
    >
      <SortableContext items={ids} disabled={ids.length < 2}>
        <Row wrap style={centered && styles.centered}>
          {entries.map((entry) => (
            <Draggable key={entry.id} id={entry.id}>
              {render(entry)}
            </Draggable>
          ))}
        </Row>
      </SortableContext>
    </DndContext>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
