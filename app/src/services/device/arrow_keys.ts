/** A phone has none. */
export function onArrowKeys(_step: (by: 1 | -1) => void): () => void {
  return () => undefined;
}
