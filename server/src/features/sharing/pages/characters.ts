import type { Font } from 'fontkit';

const segmenter = new Intl.Segmenter();
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;
const EMOJI = /\p{Emoji_Presentation}|\u{FE0F}/u;

/** What a reader takes for single characters: a letter with its marks, a flag, a family. */
export const charactersOf = (text: string): string[] =>
  Array.from(segmenter.segment(text.normalize().replace(/\s/g, ' ')), ({ segment }) => segment);

export function hasCharacter(font: Font, character: string): boolean {
  const parts = [...character].filter((part) => !INVISIBLE.test(part));
  if (!parts.every((part) => font.hasGlyphForCodePoint(part.codePointAt(0) ?? 0))) return false;
  // A font can have an emoji's parts and not the picture that they make together.
  return (
    !EMOJI.test(character) ||
    font.layout(character).positions.filter(({ xAdvance }) => xAdvance > 0).length === 1
  );
}
