import { ITEM_LIMITS } from '@vitrine/domain/collections/items';
import { cutAt, shorten } from './cells.ts';

export type OwnField = [name: string, value: string];

const ROOM_FOR_THE_REST = 20;

function inParts([name, value]: OwnField): OwnField[] {
  const parts: OwnField[] = [];
  for (let rest = value; rest;) {
    const part = cutAt(rest, ITEM_LIMITS.ownFieldValue);
    parts.push([name, part.trimEnd()]);
    rest = rest.slice(part.length).trimStart();
  }
  return parts;
}

/** A quick look, which is never wrong when it says no. */
export function mayOverflow(cells: string[]): boolean {
  const characters = cells.reduce((sum, cell) => sum + cell.length, 0);
  return (
    cells.length + (3 * characters) / ITEM_LIMITS.ownFieldValue + ROOM_FOR_THE_REST > ITEM_LIMITS.ownFields
  );
}

/** Fits any cells within the editor's limits: long ones go on in further fields, and too many share one. */
export function packOwnFields(cells: OwnField[]): Record<string, string> | undefined {
  let parts = cells.flatMap(inParts);
  if (parts.length > ITEM_LIMITS.ownFields) {
    const kept = ITEM_LIMITS.ownFields - ROOM_FOR_THE_REST;
    const rest = parts.slice(kept).map((part) => part.join(': '));
    parts = [...parts.slice(0, kept), ...inParts(['More columns', rest.join('\n')])];
  }
  if (parts.length > ITEM_LIMITS.ownFields) return undefined;
  const fields = new Map<string, string>();
  for (const [wanted, value] of parts) {
    let name = shorten(wanted, ITEM_LIMITS.ownFieldName);
    for (let part = 2; fields.has(name); part++)
      name = `${shorten(wanted, ITEM_LIMITS.ownFieldName - 10)} (${part})`;
    fields.set(name, value);
  }
  return Object.fromEntries(fields);
}
