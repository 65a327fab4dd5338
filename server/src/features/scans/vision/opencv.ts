import { createRequire } from 'node:module';
import type * as OpenCv from '@techstark/opencv-js';

export type Mat = OpenCv.Mat;

/** Takes a second and 100 MB, so only workers import this file. */
export const cv = createRequire(import.meta.url)('@techstark/opencv-js') as typeof OpenCv;

// The module resolves to itself, so awaiting it directly would never end.
await new Promise<void>((resolve) =>
  (cv as unknown as { then(ready: () => void): void }).then(() => resolve()),
);

export type Keep = <Held extends { delete(): void }>(held: Held) => Held;

/** WebAssembly memory is not collected: whatever is passed to `keep` is freed when `work` ends. */
export function withMemory<Result>(work: (keep: Keep) => Result): Result {
  using memory = new DisposableStack();
  try {
    return work((held) => memory.adopt(held, () => held.delete()));
  } catch (error) {
    // OpenCV throws a bare pointer.
    throw typeof error === 'number' ? new Error(`OpenCV failed: ${cv.exceptionFromPtr(error).msg}`) : error;
  }
}
