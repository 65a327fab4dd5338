import type { FontWeight } from '@vitrine/domain/social/public_pages';
import type { Font } from 'fontkit';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { charactersOf, hasCharacter } from './characters.ts';
import { fallbackFonts } from './fallback_fonts.ts';
import { readFontFile } from './font_files.ts';
import { runsOf, type Direction } from './runs.ts';

export interface Lettering {
  width: number;
  /** An SVG path, with its baseline starting at the origin. */
  outline: string;
}

/** Turns text into outlines, so that a picture needs none of the machine's fonts and holds no user's text as markup. */
export interface Typeface {
  /** The text without the symbols that no font has. Empty if a letter or a digit would be lost, as the rest could mislead. */
  drawable(text: string): string;
  letter(line: string, size: number, paragraph?: Direction): Lettering;
}

export function typefaceOf(subsets: Font[]): Typeface {
  const subsetWith = (character: string): Font | undefined =>
    subsets.find((font) => hasCharacter(font, character));

  return {
    drawable(text) {
      const characters = charactersOf(text);
      if (characters.some((character) => /[\p{L}\p{N}]/u.test(character) && !subsetWith(character)))
        return '';
      const kept = characters.filter(subsetWith).join('').replace(/ +/g, ' ').trim();
      return /[^ \p{Default_Ignorable_Code_Point}]/u.test(kept) ? kept : '';
    },
    letter(line, size, paragraph = 'ltr') {
      const lettering = { width: 0, outline: '' };
      for (const run of runsOf(line, paragraph, subsetWith)) {
        const scale = size / run.font.unitsPerEm;
        const { glyphs, positions } = run.font.layout(run.text, [], undefined, undefined, run.direction);
        for (const [index, glyph] of glyphs.entries()) {
          const { xOffset = 0, yOffset = 0, xAdvance = 0 } = positions[index] ?? {};
          lettering.outline += glyph.path
            .translate(xOffset, yOffset)
            .scale(scale, -scale)
            .translate(lettering.width, 0)
            .toSVG();
          lettering.width += xAdvance * scale;
        }
      }
      return lettering;
    },
  };
}

async function loadOwnFonts(weight: FontWeight): Promise<Font[]> {
  const { create } = await import('fontkit');
  const files = await Promise.all([readFontFile(weight, 'latin'), readFontFile(weight, 'latin-ext')]);
  return files.map((file) => create(file) as Font);
}

const ownFonts = defineResource(async () => ({
  400: await loadOwnFonts('400'),
  700: await loadOwnFonts('700'),
}));

/** Vend Sans, and Noto for whatever in this text it lacks. */
export async function typefaceFor(ctx: Context, weight: FontWeight, text: string): Promise<Typeface> {
  const own = (await ownFonts(ctx))[weight];
  const lacking = charactersOf(text).filter(
    (character) => !own.some((font) => hasCharacter(font, character)),
  );
  return typefaceOf([...own, ...(await fallbackFonts(ctx, weight, lacking))]);
}

/** Breaks at spaces, or inside a word that is wider than a line. */
export function wrapText(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const pieces = fits(word) ? [` ${word}`] : [' ', ...charactersOf(word)];
    for (const piece of pieces) {
      const last = lines.at(-1);
      if (last !== undefined && fits(last + piece)) lines[lines.length - 1] = last + piece;
      else lines.push(piece.trimStart());
    }
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}
