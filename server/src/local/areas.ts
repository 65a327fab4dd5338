import type { Area } from '#platform/area.ts';
import type { Sweeper } from '#platform/work/sweeper.ts';
import { outboxArea } from './outbox/area.ts';
import { testPaymentsArea } from './payments/area.ts';
import { testClockArea } from './test_clock.ts';

/** The stand-ins. A deployment never loads this folder. */
export function localAreas(sweeper: () => Sweeper): Area[] {
  return [testClockArea(sweeper), testPaymentsArea, outboxArea];
}
