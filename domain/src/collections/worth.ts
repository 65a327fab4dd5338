import { MAX_PAGE_SIZE } from '../core/common.ts';
import type { WorthPoint } from './values.ts';

const DAY_MS = 86_400_000;
const AMOUNTS = ['paidCents', 'valueCents', 'gainCents'] as const;

export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;
export const dayAt = (number: number): string => new Date(number * DAY_MS).toISOString().slice(0, 10);

/** What one day changed, in one currency. */
export type WorthChange = { on: string; currency: string | null; pieces: number } & Record<
  (typeof AMOUNTS)[number],
  number | null
>;

/** The totals at the end of each day. Changes come oldest first, and one before `since` counts on that day. */
export function runningTotals(changes: readonly WorthChange[], today: string, since = ''): WorthPoint[] {
  const days = new Map<string, WorthPoint>();
  let total: WorthPoint = { on: today, pieces: 0, paidCents: {}, valueCents: {}, gainCents: {} };
  for (const { on, currency, pieces, ...change } of changes) {
    total = { ...total, on: on < since ? since : on > today ? today : on, pieces: total.pieces + pieces };
    for (const amount of AMOUNTS) {
      if (currency !== null && change[amount] !== null)
        total[amount] = { ...total[amount], [currency]: (total[amount][currency] ?? 0) + change[amount] };
    }
    days.set(total.on, total);
  }
  return changes.length > 0 ? [...days.set(today, { ...total, on: today }).values()] : [];
}

/** The first point, and then the last of each equal stretch of time. */
export function thinned(points: WorthPoint[], most = MAX_PAGE_SIZE): WorthPoint[] {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length <= most) return points;
  const elapsed = ({ on }: WorthPoint): number => dayNumber(on) - dayNumber(first.on);
  const stretchOf = (point: WorthPoint): number => Math.ceil((elapsed(point) / elapsed(last)) * (most - 1));
  return [...new Map(points.map((point) => [stretchOf(point), point])).values()];
}
