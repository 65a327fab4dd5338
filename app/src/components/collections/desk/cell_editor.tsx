import type { Column } from '@vitrine/domain/collections/table/columns';
import {
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type KeyboardEvent,
  type ReactNode,
} from 'react';
import { nextTask } from '@/utils/next_task';

export type Step = [rows: number, columns: number];

interface Props {
  column: Column;
  label: string;
  start: string;
  problemWith(text: string): string | undefined;
  /** Without `text`, the edit was given up. Without `step`, the focus has gone elsewhere. */
  onDone(text: string | undefined, step?: Step): void;
}

function stepOf({ key, shiftKey }: KeyboardEvent, { choices }: Column): Step | undefined {
  const forward = shiftKey ? -1 : 1;
  if (key === 'Enter') return [forward, 0];
  if (key === 'Tab') return [0, forward];
  // Where there are choices, the arrows go through them.
  if (choices) return undefined;
  return key === 'ArrowDown' ? [1, 0] : key === 'ArrowUp' ? [-1, 0] : undefined;
}

export function CellEditor({ column, label, start, problemWith, onDone }: Props): ReactNode {
  const [text, setText] = useState(start);
  const [problem, setProblem] = useState<string>();
  const choicesId = useId();
  const finished = useRef(false);

  // A schema's first use compiles it, which would otherwise hold up Enter.
  const rehearse = useEffectEvent(() => problemWith(start));
  useEffect(() => void nextTask().then(() => rehearse()), []);

  function finish(result: string | undefined, step?: Step): void {
    if (finished.current) return;
    finished.current = true;
    onDone(result, step);
  }

  function press(event: KeyboardEvent): void {
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'Escape') return finish(undefined, [0, 0]);
    const step = stepOf(event, column);
    if (!step) return;
    event.preventDefault();
    const found = problemWith(text);
    if (found) setProblem(found);
    else finish(text, step);
  }

  return (
    <>
      <input
        autoFocus
        autoComplete="off"
        aria-label={label}
        inputMode={column.numeric ? 'decimal' : undefined}
        list={column.choices && choicesId}
        // An input drops line breaks.
        value={text.replaceAll('\n', '⏎')}
        onChange={({ target }) => {
          setText(target.value.replaceAll('⏎', '\n'));
          setProblem(undefined);
        }}
        onKeyDown={press}
        // A look at another window leaves the edit open.
        onBlur={({ target }) => document.activeElement !== target && finish(text)}
      />
      {column.choices && (
        <datalist id={choicesId}>
          {Object.values(column.choices).map((choice) => (
            <option key={choice} value={choice} />
          ))}
        </datalist>
      )}
      {problem && <div role="alert">{problem}</div>}
    </>
  );
}
