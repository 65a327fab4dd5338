import type { Line } from '../files/sheet.ts';

export interface Row extends Line {
  /** Why it is no item, where the layout alone shows that. */
  notAnItem?: string;
  /** How many rows were made of the run that this one comes from. */
  runLength?: number;
}
