import { useEffect, useEffectEvent, type KeyboardEvent, type RefObject } from 'react';
import { announce, announceError } from '@/hooks/feedback';
import { copyText } from '@/services/device/share_outlets';
import type { RangeActions } from './range_actions';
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
  actions: RangeActions | undefined;
  firstInView: number;
  /** With `text`, that takes the place of what the cell holds. */
  onEdit(text?: string): void;
  onOpen(row: number): void;
  onPick(row: number): void;
  onUndo(): void;
}

/** An event takes its text only at once, so rows that had to be read go to the clipboard directly. */
function copy(event: ClipboardEvent, text: string | Promise<string>): void {
  if (typeof text === 'string') return event.clipboardData?.setData('text/plain', text);
  announce('Copying…');
  const written = window.isSecureContext
    ? navigator.clipboard.write([
        new ClipboardItem({ 'text/plain': text.then((whole) => new Blob([whole], { type: 'text/plain' })) }),
      ])
    : text.then(copyText);
  Promise.all([text, written]).then(() => announce('Copied'), announceError);
}

/** A spreadsheet's keys and clipboard. Returns the handler of key presses. */
export function useGridKeys({
  element,
  grid,
  actions,
  firstInView,
  ...on
}: Controls): (event: KeyboardEvent) => void {
  const transfer = useEffectEvent((event: ClipboardEvent) => {
    if (!actions || document.activeElement !== element.current) return;
    event.preventDefault();
    const pasted = event.clipboardData?.getData('text/plain');
    if (event.type === 'copy') copy(event, actions.copy());
    else if (pasted) actions.paste(pasted);
  });
  // With no text selected, a browser sends these to the page and not to what has the focus.
  useEffect(() => {
    const listening = new AbortController();
    for (const type of ['copy', 'paste'] as const)
      document.addEventListener(type, (event) => transfer(event), { signal: listening.signal });
    return () => listening.abort();
  }, []);

  function commandFor(event: KeyboardEvent): (() => void) | undefined {
    const { cursor, corner, select } = grid;
    // AltGr, which types € and @, reports Control and Alt together.
    const modified = (event.ctrlKey && !event.altKey) || event.metaKey;
    const key = modified ? `Mod+${event.key.length > 1 ? event.key : event.key.toLowerCase()}` : event.key;
    if (key === 'Mod+z' && !event.shiftKey) return on.onUndo;
    const step = STEPS[key];
    if (!cursor || !corner || !actions) return step && (() => select({ row: firstInView, column: 0 }));
    if (step) {
      const from = event.shiftKey ? corner : cursor;
      const to = { row: from.row + step[0], column: from.column + step[1] };
      return () => select(event.shiftKey ? cursor : to, to);
    }
    if (key === 'Mod+a') return () => select({ row: 0, column: 0 }, { row: Infinity, column: Infinity });
    if (key === 'Mod+d') return actions.fillDown;
    if (key === 'Delete' || key === 'Backspace') return actions.clear;
    if (key === 'Escape') return actions.revert;
    if (key === 'Enter' || key === 'F2') return () => on.onEdit();
    if (key === ' ') return () => (event.shiftKey ? on.onPick(cursor.row) : on.onOpen(cursor.row));
    return [...key].length === 1 ? () => on.onEdit(key) : undefined;
  }

  return (event) => {
    if (event.target !== element.current || ['Shift', 'Control', 'Meta'].includes(event.key)) return;
    // An accent or an input method composes its letter in the editor.
    if (event.key === 'Dead' || event.key === 'Process') return on.onEdit('');
    const command = commandFor(event);
    if (!command) return;
    event.preventDefault();
    command();
  };
}
