import { z } from 'zod';
import type { Category } from '../core/categories.ts';

export const CONDITIONS = ['mint', 'near_mint', 'good', 'fair', 'poor'] as const;
export const Condition = z.enum(CONDITIONS, 'Choose a condition.');
export type Condition = z.infer<typeof Condition>;

export const CONDITION_LABELS: Record<Condition, string> = {
  mint: 'Mint',
  near_mint: 'Near mint',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

/** The lowest numeric grade that earns each condition, best first. */
const GRADE_FLOORS = {
  cards: [
    [9, 'mint'],
    [7, 'near_mint'],
    [3, 'good'],
    [1.5, 'fair'],
    [1, 'poor'],
  ],
  comics: [
    [9.9, 'mint'],
    [9.2, 'near_mint'],
    [4, 'good'],
    [1, 'fair'],
    [0.5, 'poor'],
  ],
} as const;

export function conditionForGrade(scale: keyof typeof GRADE_FLOORS, grade: number): Condition | null {
  if (grade > 10) return null;
  return GRADE_FLOORS[scale].find(([floor]) => grade >= floor)?.[1] ?? null;
}

/** From a grade as a slab's label gives it: "9.8", "9,5", "GEM MT 10". Comics have a scale of their own. */
export function suggestedCondition(category: Category | null, grade: string): Condition | null {
  const number = /\d+(?:[.,]\d+)?/.exec(grade)?.[0];
  if (!number) return null;
  return conditionForGrade(category === 'comics' ? 'comics' : 'cards', Number(number.replace(',', '.')));
}
