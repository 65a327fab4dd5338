import { conditionForGrade, type Condition } from '@vitrine/domain/collections/conditions';
import type { Grade } from '@vitrine/domain/collections/items';
import { CONDITION_NOISE, CONDITION_WORDS, GRADERS, LOW_GOOD, UNGRADED } from '../vocabulary/values.ts';
import { keyOf } from '../vocabulary/words.ts';

export type Scale = 'comics' | 'sports_cards' | 'general';

/** PSA's N1 to N9 are reasons for giving no grade. */
const GRADE_NUMBER = /(?<![\d.,]|\bN)(10|\d)(?:[.,](\d)0?)?(?![\d.,])/;
const LONGEST_WORDING = 100;

/** "Good (Lightly Played)" is read by its first part, and "Used - Like New" by its last. */
export function conditionOfWords(wording: string, scale: Scale): Condition | undefined {
  if (wording.length > LONGEST_WORDING) return undefined;
  const text = wording.replace(CONDITION_NOISE, '');
  const key = [text, ...text.split(/[(),;:/]| - /)].map(keyOf).find((part) => CONDITION_WORDS.has(part));
  if (!key) return undefined;
  // Very Good minus is 3.5 for a comic.
  if (scale === 'comics' && /^(vg|very good) ?-$/i.test(wording)) return 'fair';
  return scale !== 'general' && LOW_GOOD.has(key) ? 'fair' : CONDITION_WORDS.get(key);
}

interface Wording {
  condition?: string;
  grade?: string;
  grader?: string;
  /** A column called "PSA grade" names the grader. */
  gradeHeader?: string;
}

/** A numeric grade outranks a word. A bare number in a Condition column counts only for comics: apps number theirs both ways. */
export function readCondition(
  { condition = '', grade = '', grader = '', gradeHeader = '' }: Wording,
  scale: Scale,
): { condition?: Condition; grade?: Grade } {
  const conditionIsGrade =
    GRADERS.test(condition) ||
    scale === 'comics' ||
    GRADERS.test(grader) ||
    (/[a-z] \d/i.test(condition) && scale === 'sports_cards');
  const graded = GRADE_NUMBER.exec(grade) ?? (conditionIsGrade ? GRADE_NUMBER.exec(condition) : null);
  const byWords = conditionOfWords(condition, scale) ?? conditionOfWords(grade.replace(GRADERS, ''), scale);
  if (!graded) return { condition: byWords };
  const number = Number(`${graded[1]}.${graded[2] ?? 0}`);
  const named = UNGRADED.has(keyOf(grader)) ? '' : grader;
  return {
    condition: conditionForGrade(scale === 'comics' ? 'comics' : 'cards', number) ?? byWords,
    grade: {
      grader: GRADERS.exec(`${named} ${graded.input} ${gradeHeader}`)?.[1]?.toUpperCase() ?? named,
      grade: scale === 'comics' ? number.toFixed(1) : String(number),
    },
  };
}
