import bidiFactory, { type Bidi } from 'bidi-js';
import type { Font } from 'fontkit';
import { charactersOf } from './characters.ts';

export type Direction = 'ltr' | 'rtl';

/** Text that one font shapes in one direction. */
export interface Run {
  font: Font;
  direction: Direction;
  text: string;
}

// Its types describe an ES module, and Node loads the CommonJS one.
const bidi = (bidiFactory as unknown as () => Bidi)();

/** bidi-js reads UTF-16 units, so each character is given as one, and an emoji as a neutral one. */
const unitsOf = (characters: string[]): string =>
  characters.map((character) => character.charAt(0).toWellFormed()).join('');

export const directionOf = (text: string): Direction =>
  bidi.getEmbeddingLevels(unitsOf(charactersOf(text))).paragraphs[0]?.level === 1 ? 'rtl' : 'ltr';

/** A line's runs, from left to right, within a paragraph of the given direction. */
export function runsOf(
  line: string,
  paragraph: Direction,
  fontFor: (character: string) => Font | undefined,
): Run[] {
  const characters = charactersOf(line);
  const units = unitsOf(characters);
  const embedding = bidi.getEmbeddingLevels(units, paragraph);
  const { levels } = embedding;
  const runAt: (Run | undefined)[] = [];
  for (const [index, character] of characters.entries()) {
    const direction = (levels[index] ?? 0) % 2 === 1 ? 'rtl' : 'ltr';
    const text = (direction === 'rtl' && bidi.getMirroredCharacter(character)) || character;
    const font = fontFor(text);
    const last = runAt.at(-1);
    const continues = last && last.font === font && levels[index - 1] === levels[index];
    if (continues) last.text += text;
    runAt.push(continues ? last : font && { font, direction, text });
  }
  return [...new Set(bidi.getReorderedIndices(units, embedding).flatMap((index) => runAt[index] ?? []))];
}
