import type { FontWeight } from '@vitrine/domain/public_pages';
import type { Font } from 'fontkit';
import type { Context } from '#platform/context.ts';
import { defineResource } from '#platform/resources.ts';
import { fallbackFonts, hasCharacter } from './fallback_fonts.ts';
import { readFontFile } from './font_files.ts';

export interface Lettering {
  width: number;
  /** An SVG path, with its baseline starting at the origin. */
  outline: string;
}

/** Turns text into outlines, so that a picture needs none of the machine's fonts and holds no user's text as markup. */
export interface Typeface {
  /** The text without the characters that the typeface lacks. */
  drawable(text: string): string;
  letter(text: string, size: number): Lettering;
}

function typefaceOf(subsets: Font[]): Typeface {
  const subsetWith = (character: string): Font | undefined =>
    subsets.find((font) => hasCharacter(font, character));

  function runsOf(text: string): { font: Font; text: string }[] {
    const runs: { font: Font; text: string }[] = [];
    for (const character of text) {
      const font = subsetWith(character);
      const last = runs.at(-1);
      if (last && last.font === font) last.text += character;
      else if (font) runs.push({ font, text: character });
    }
    return runs;
  }

  return {
    drawable: (text) =>
      [...text.normalize().replace(/\s/g, ' ')].filter(subsetWith).join('').replace(/ +/g, ' ').trim(),
    letter(text, size) {
      const lettering = { width: 0, outline: '' };
      for (const run of runsOf(text)) {
        const scale = size / run.font.unitsPerEm;
        const { glyphs, positions } = run.font.layout(run.text);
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

/** Vend Sans, and Noto Sans for whatever in this text it lacks. */
export async function typefaceFor(ctx: Context, weight: FontWeight, text: string): Promise<Typeface> {
  const own = (await ownFonts(ctx))[weight];
  const lacking = [...text.normalize().replace(/\s/g, '')].filter(
    (character) => !own.some((font) => hasCharacter(font, character)),
  );
  return typefaceOf([...own, ...(await fallbackFonts(ctx, weight, lacking))]);
}

/** Breaks at spaces, or inside a word that is wider than a line. */
export function wrapText(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const pieces = fits(word) ? [` ${word}`] : [' ', ...word];
    for (const piece of pieces) {
      const last = lines.at(-1);
      if (last !== undefined && fits(last + piece)) lines[lines.length - 1] = last + piece;
      else lines.push(piece.trimStart());
    }
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}
