const [FOUND, PASSED] = [0, 1];
/** Each row is outlined, and later planned. */
const PASSES = 2;

/** How far a thread has got with its file. The memory is shared, since a busy thread answers no message. */
export type Headway = Int32Array;

export const newHeadway = (): Headway =>
  new Int32Array(new SharedArrayBuffer(2 * Int32Array.BYTES_PER_ELEMENT));

/** A thread reads one file at a time. */
let current = newHeadway();

export function countInto(headway: Headway): void {
  current = headway;
}

export const countRowFound = (): void => void Atomics.add(current, FOUND, 1);
export const countRowPassed = (): void => void Atomics.add(current, PASSED, 1);

export function progressOf(headway: Headway): { rows: number; checked: number } {
  const rows = Atomics.load(headway, FOUND);
  return { rows, checked: rows && Math.min(1, Atomics.load(headway, PASSED) / (PASSES * rows)) };
}
