/** A layout is a piece's coarse pattern: a square of light and dark, then two of colour at half the size. */
export const LAYOUT_SIDE = 16;
export const LAYOUT_BYTES = LAYOUT_SIDE ** 2 + 2 * (LAYOUT_SIDE / 2) ** 2;

/** One way to see the asked photo: a part of it, turned and trimmed. */
export interface Probe {
  view: number;
  layout: Int8Array;
  /** The same, cut a little wider, narrower and off-centre. */
  variations: Int8Array[];
}

export interface Likeness {
  /** Which of the stored layouts. */
  index: number;
  view: number;
  score: number;
}

const RESCORED = 600;

function similarity(layouts: Int8Array, start: number, probe: Int8Array): number {
  let sum = 0;
  for (let at = 0; at < LAYOUT_BYTES; at++) sum += (layouts[start + at] as number) * (probe[at] as number);
  return sum;
}

/** The stored layouts most like any probe, best first. All are scored roughly, and the best again with care. */
export function likeliest(layouts: Int8Array, probes: readonly Probe[]): Likeness[] {
  const scored = (index: number, layoutsOf: (probe: Probe) => Int8Array[]): Likeness => {
    const best = { index, view: 0, score: -Infinity };
    for (const probe of probes) {
      for (const layout of layoutsOf(probe)) {
        const score = similarity(layouts, index * LAYOUT_BYTES, layout);
        if (score > best.score) Object.assign(best, { view: probe.view, score });
      }
    }
    return best;
  };
  const bestFirst = (a: Likeness, b: Likeness): number => b.score - a.score;
  return Array.from({ length: layouts.length / LAYOUT_BYTES }, (_, index) =>
    scored(index, (probe) => [probe.layout]),
  )
    .sort(bestFirst)
    .slice(0, RESCORED)
    .map(({ index }) => scored(index, (probe) => [probe.layout, ...probe.variations]))
    .sort(bestFirst);
}

const SUSPECTS = 12;

/** The few photos worth a close look: each once, by its best layout. */
export function suspectsAmong<Likely extends { photo: string }>(bestFirst: readonly Likely[]): Likely[] {
  const byPhoto = Map.groupBy(bestFirst, ({ photo }) => photo);
  return [...byPhoto.values()].slice(0, SUSPECTS).flatMap((layouts) => layouts.slice(0, 1));
}
