import type { Target } from '@vitrine/domain/collections/imports';
import { draftOf, type Draft } from '../reading/draft.ts';
import { outlineRow } from '../reading/outline.ts';
import type { Reading } from '../reading/reading.ts';

const OWNERSHIP: Target[] = ['owned', 'wanted', 'status', 'quantity', 'collection'];

/** Every piece that a table lists, also those that it says are not owned, which have the reason. */
export function piecesListed(reading: Reading): { draft: Draft; notOwned?: string }[] {
  const neutral: Reading = {
    ...reading,
    table: { ...reading.table, name: '' },
    byTarget: new Map([...reading.byTarget].filter(([target]) => !OWNERSHIP.includes(target))),
    ticksOwned: false,
    countsOwned: false,
    finishes: [],
  };
  return reading.table.rows.flatMap((row) => {
    const [outline, verdict] = [outlineRow(row, neutral), outlineRow(row, reading)];
    if (typeof outline === 'string') return [];
    return { draft: draftOf(outline, neutral), notOwned: typeof verdict === 'string' ? verdict : undefined };
  });
}
