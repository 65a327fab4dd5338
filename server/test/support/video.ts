import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';

export const LOCATION = '+48.8577+002.2950/';

/** A test pattern with a tone, tagged with a location as a phone's video is. */
export async function makeVideo(seconds, { format = 'mp4', size = '160x120', rate = 5, options = '' } = {}) {
  const folder = await mkdtemp(`${tmpdir()}/vitrine-video-`);
  const codecs =
    format === 'webm'
      ? '-c:v libvpx -c:a libopus'
      : '-c:v libx264 -preset veryfast -pix_fmt yuv420p -c:a aac';
  const args = `-v error -f lavfi -i testsrc=s=${size}:r=${rate} -f lavfi -i sine -t ${seconds} ${codecs} -metadata location=${LOCATION} ${options}`;
  try {
    await promisify(execFile)('ffmpeg', [...args.trim().split(' '), `${folder}/clip.${format}`]);
    return await readFile(`${folder}/clip.${format}`);
  } finally {
    await rm(folder, { recursive: true });
  }
}
