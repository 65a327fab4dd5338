export interface MovingDeadline {
  signal: AbortSignal;
  /** Counted from now. */
  moveTo(ms: number): void;
  end(): void;
}

/** Aborts when its time is up, or when `also` does. Phones have no `AbortSignal.any`. */
export function movingDeadline(ms: number, also?: AbortSignal): MovingDeadline {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(abort, ms);
  if (also?.aborted) abort();
  also?.addEventListener('abort', abort);
  return {
    signal: controller.signal,
    moveTo(laterMs) {
      clearTimeout(timer);
      timer &&= setTimeout(abort, laterMs);
    },
    end() {
      clearTimeout(timer);
      timer = undefined;
      also?.removeEventListener('abort', abort);
    },
  };
}
