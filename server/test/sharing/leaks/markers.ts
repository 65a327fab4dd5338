import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import yauzl from 'yauzl';

/** Every secret word starts with this, so that a search can ask for them all without repeating any. */
export const SECRET = 'zqsecret';
export const SECRET_COLOR = 'the colour of a secret photo';

export const photoIn = (background) =>
  sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .jpeg()
    .toBuffer();
export const secretPhoto = () => photoIn('#ff00ff');

async function hasSecretColor(picture) {
  const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
  for (let at = 0; at < pixels.length; at += 3) {
    if (pixels[at] > 230 && pixels[at + 1] < 30 && pixels[at + 2] > 230) return true;
  }
  return false;
}

/** All the text in a file, whether it is text, a picture, or an archive of either. */
export async function textInside(content) {
  const start = content.toString('latin1', 0, 4);
  if (['RIFF', '\x89PNG', '\xff\xd8\xff'].some((signature) => start.startsWith(signature)))
    return content.toString('latin1') + ((await hasSecretColor(content)) ? SECRET_COLOR : '');
  if (start !== 'PK\x03\x04') return content.toString();
  const archive = await yauzl.fromBufferPromise(content);
  let text = '';
  for await (const entry of archive.eachEntry())
    text += entry.fileName + (await textInside(await buffer(await archive.openReadStreamPromise(entry))));
  return text;
}

/** A reply may repeat an id that its request named. */
export function markersIn(text, markers, asked = '') {
  const lower = text.toLowerCase();
  return markers.filter((marker) => lower.includes(marker.toLowerCase()) && !asked.includes(marker));
}
