import { sizeOf, type Quad } from '@vitrine/domain/collections/quads';
import { characterChances, CHARACTERS } from './models.ts';
import { planesOf, type Picture } from './sampling.ts';

const LINE_HEIGHT = 48;
const WIDEST = 1600;
/** The model learned mostly from Chinese, and so is shy of spaces. A faint one counts. */
const LEAST_SPACE = 0.08;

export interface Words {
  text: string;
  /** From 0 to 1. */
  confidence: number;
}

function likeliestOf(chances: Float32Array): number {
  if ((chances[0] as number) > 0.5) return 0;
  let best = 0;
  for (let at = 1; at < chances.length; at++)
    if ((chances[at] as number) > (chances[best] as number)) best = at;
  return best;
}

/** Reads from the quad's first corner towards its second. */
export async function readLine(picture: Picture, line: Quad): Promise<Words> {
  const size = sizeOf(line);
  const width = Math.min(WIDEST, Math.max(32, 8 * Math.round((LINE_HEIGHT * size.width) / size.height / 8)));
  const chances = await characterChances(planesOf(picture, line, width, LINE_HEIGHT));
  let [text, total, count, previous, space] = ['', 0, 0, 0, 0];
  for (let start = 0; start < chances.length; start += CHARACTERS.length) {
    const step = chances.subarray(start, start + CHARACTERS.length);
    const best = likeliestOf(step);
    const character = CHARACTERS[best]?.trim();
    if (character && best !== previous) {
      text += space > LEAST_SPACE ? ` ${character}` : character;
      [total, count, space] = [total + (step[best] as number), count + 1, 0];
    } else space += step.at(-1) as number;
    previous = best;
  }
  return { text: text.normalize('NFKC').trim(), confidence: count && total / count };
}
