import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MAX_VIDEO_SECONDS } from '@vitrine/domain/core/media';
import { MINUTE, SECOND } from '#platform/clock.ts';
import { defineResource } from '#platform/resources.ts';
import { isOnPath } from './programs.ts';

export const COMPRESSION_TIMEOUT = 10 * MINUTE;

/** Without the two lists, a playlist posing as a video could read other files. */
const READ_SAFELY = '-nostdin -v error -protocol_whitelist file -format_whitelist mov,matroska';

/** The short edge is at most 720 px, and both are even, as H.264 requires. */
const TO_720P = "scale='trunc(iw*min(1,720/min(iw,ih))/2)*2':'trunc(ih*min(1,720/min(iw,ih))/2)*2'";

const FIRST_FRAME = `-map 0:v:0 -frames:v 1 -vf ${TO_720P} -c:v mjpeg -q:v 3 -f image2pipe`;

const COMPRESSED = [
  `-map 0:v:0 -map 0:a:0? -map_metadata -1 -t ${MAX_VIDEO_SECONDS + 1} -vf ${TO_720P} -fpsmax 30`,
  '-c:v libx264 -preset veryfast -crf 26 -maxrate 2500k -bufsize 5000k -pix_fmt yuv420p -g 60 -threads 2',
  '-c:a aac -b:a 96k -ac 2 -movflags +faststart -f mp4 -y',
].join(' ');

export interface Ffmpeg {
  /** As a JPEG. */
  firstFrame(source: string): Promise<Buffer>;
  compress(source: string, target: string): Promise<unknown>;
}

const stopping = defineResource(
  () => new AbortController(),
  (controller) => controller.abort(),
);

/** Undefined where ffmpeg is not installed. */
export const ffmpeg = defineResource((ctx): Ffmpeg | undefined => {
  if (!isOnPath('ffmpeg')) return undefined;
  const run = async (source: string, options: string, target: string, timeout: number): Promise<Buffer> => {
    const args = [...READ_SAFELY.split(' '), '-i', source, ...options.split(' '), target];
    const { signal } = stopping(ctx);
    const limits = { timeout, signal, killSignal: 'SIGKILL', maxBuffer: 16 * 1024 * 1024 } as const;
    return (await promisify(execFile)('ffmpeg', args, { ...limits, encoding: 'buffer' })).stdout;
  };
  return {
    firstFrame: (source) => run(source, FIRST_FRAME, 'pipe:1', 60 * SECOND),
    compress: (source, target) => run(source, COMPRESSED, target, COMPRESSION_TIMEOUT),
  };
});
