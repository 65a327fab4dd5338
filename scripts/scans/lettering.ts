import { create, type Font } from 'fontkit';
import { readFontFile } from '../../server/src/features/sharing/pages/font_files.ts';
import { typefaceOf } from '../../server/src/features/sharing/pages/typeface.ts';

const typeface = typefaceOf([create(await readFontFile('700', 'latin')) as Font]);

/** As outlines, so that a drawing needs none of the machine's fonts. */
export function lettering(text: string, x: number, baseline: number, size: number, ink = '#111'): string {
  return `<path transform="translate(${x} ${baseline})" d="${typeface.letter(text, size).outline}" fill="${ink}"/>`;
}
