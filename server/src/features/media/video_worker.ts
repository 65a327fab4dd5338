import { MAX_VIDEO_SECONDS, videoLengthProblem } from '@vitrine/domain/core/media';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MkvOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
  type InputFormat,
  type OutputFormat,
} from 'mediabunny';

const MAX_PIXELS = 8192 * 4320;

export interface VideoFacts {
  durationS: number;
  width: number;
  height: number;
  videoType: string;
}

export type Inspection = VideoFacts | { code: string; message: string };

function containerFor(format: InputFormat): OutputFormat {
  if (format === WEBM) return new WebMOutputFormat();
  return format === MATROSKA ? new MkvOutputFormat() : new Mp4OutputFormat({ fastStart: false });
}

/** Checks a video, and copies its picture and sound to `target` without the location or any other tag. */
export default async function strip({
  source,
  target,
}: {
  source: string;
  target: string;
}): Promise<Inspection> {
  const input = new Input({ source: new FilePathSource(source), formats: [MP4, QTFF, WEBM, MATROSKA] });
  let output: Output | undefined;
  try {
    const picture = await input.getPrimaryVideoTrack();
    if (!picture) return { code: 'not_a_video', message: 'This file has no picture.' };
    const durationS = await input.computeDuration();
    const tooLong = videoLengthProblem(durationS, MAX_VIDEO_SECONDS);
    if (tooLong) return { code: 'video_too_long', message: tooLong };
    const [width, height] = await Promise.all([picture.getDisplayWidth(), picture.getDisplayHeight()]);
    if (width * height > MAX_PIXELS)
      return { code: 'video_too_big', message: 'This video is larger than 8K.' };

    const format = containerFor(await input.getFormat());
    output = new Output({ format, target: new FilePathTarget(target) });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      tags: {},
      // Sound often starts just before zero, which not every container can say.
      copy: { shiftTolerance: Infinity },
      showWarnings: false,
    });
    if (conversion.utilizedTracks.length < ((await input.getPrimaryAudioTrack()) ? 2 : 1))
      return {
        code: 'unsupported_video',
        message: 'This video’s format cannot be played. Save it as MP4 (H.264 and AAC).',
      };
    await conversion.execute();
    if (!(durationS > 0 && width > 0 && height > 0)) throw new Error('The video is empty.');
    return { durationS, width, height, videoType: format.mimeType };
  } finally {
    input.dispose();
    if (output && output.state !== 'finalized') await output.cancel();
  }
}
