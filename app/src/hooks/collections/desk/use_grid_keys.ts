import type { Item } from '@vitrine/domain/collections/items';
import { useEffect, useEffectEvent, useRef, type KeyboardEvent, type RefObject } from 'react';
import { announceError } from '@/hooks/feedback';
import type { PagedQuery } from '@/hooks/use_api';
import { loadRows, type RangeActions } from './range_actions';
import type { Grid } from './use_grid';

const ROWS_IN_A_PAGE = 15;

const STEPS: Record<string, [rows: number, columns: number] | undefined> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
  PageUp: [-ROWS_IN_A_PAGE, 0],
  PageDown: [ROWS_IN_A_PAGE, 0],
  Home: [0, -Infinity],
  End: [0, Infinity],
  'Mod+ArrowUp': [-Infinity, 0],
  'Mod+ArrowDown': [Infinity, 0],
  'Mod+ArrowLeft': [0, -Infinity],
  'Mod+ArrowRight': [0, Infinity],
  'Mod+Home': [-Infinity, -Infinity],
  'Mod+End': [Infinity, Infinity],
};

interface Controls {
  element: RefObject<HTMLElement | null>;
  grid: Grid;
  query: PagedQuery<Item>;
  actions: RangeActions | undefined;
  firstInView: number;
  /** With `text`, that takes the place of what the cell holds. */
  onEdit(text?: string): void;
  onOpen(item: Item): void;
  onPick(item: Item): void;
  onUndo(): void;
}

/** A spreadsheet's keys and clipboard. Returns the handler of key presses. */
export function useGridKeys({
  element,
  grid,
  query,
  actions,
  firstInView,
  ...on
}: Controls): (event: KeyboardEvent) => void {
  const presses = useRef(0);

  const transfer = useEffectEvent((event: ClipboardEvent) => {
    if (!actions || document.activeElement !== element.current) return;
    event.preventDefault();
    const pasted = event.clipboardData?.getData('text/plain');
    if (event.type === 'copy') event.clipboardData?.setData('text/plain', actions.copy());
    else if (pasted) actions.paste(pasted).catch(announceError);
  });
  // With no text selected, a browser sends these to the page and not to what has the focus.
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['copy', 'paste'] as const)
      document.addEventListener(type, (event) => transfer(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);

  /** Going past the rows that are loaded reads on, until another key is pressed. */
  async function reach(row: number, then: (row: number) => void): Promise<void> {
    const press = presses.current;
    const stillWanted = (): boolean =>
      presses.current === press && document.activeElement === element.current;
    if (row < (query.data?.length ?? 0)) return then(Math.max(0, row));
    const { length } = await loadRows(query, row + 1, stillWanted);
    if (stillWanted()) then(Math.min(row, length - 1));
  }

  function commandFor(event: KeyboardEvent): (() => Promise<void> | void) | undefined {
    const { cursor, corner, select } = grid;
    const item = cursor && query.data?.[cursor.row];
    // AltGr, which types € and @, reports Control and Alt together.
    const modified = (event.ctrlKey && !event.altKey) || event.metaKey;
    const key = modified ? `Mod+${event.key.length > 1 ? event.key : event.key.toLowerCase()}` : event.key;
    if (key === 'Mod+z' && !event.shiftKey) return on.onUndo;
    const step = STEPS[key];
    if (!cursor || !corner || !item || !actions)
      return step && (() => select({ row: firstInView, column: 0 }));
    if (step) {
      const from = event.shiftKey ? corner : cursor;
      const column = from.column + step[1];
      return () =>
        reach(from.row + step[0], (row) =>
          select(event.shiftKey ? cursor : { row, column }, { row, column }),
        );
    }
    if (key === 'Mod+a')
      return () => reach(Infinity, (row) => select({ row: 0, column: 0 }, { row, column: Infinity }));
    if (key === 'Mod+d') return actions.fillDown;
    if (key === 'Delete' || key === 'Backspace') return actions.clear;
    if (key === 'Escape') return actions.revert;
    if (key === 'Enter' || key === 'F2') return () => on.onEdit();
    if (key === ' ') return () => (event.shiftKey ? on.onPick(item) : on.onOpen(item));
    return [...key].length === 1 ? () => on.onEdit(key) : undefined;
  }

  return (event) => {
    if (event.target !== element.current || ['Shift', 'Control', 'Meta'].includes(event.key)) return;
    presses.current++;
    // An accent or an input method composes its letter in the editor.
    if (event.key === 'Dead' || event.key === 'Process') return on.onEdit('');
    const command = commandFor(event);
    if (!command) return;
    event.preventDefault();
    command()?.catch(announceError);
  };
}
