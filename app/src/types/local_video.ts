import type { LocalFile } from './local_file';

export interface LocalVideo extends LocalFile {
  /** 0 when the device cannot tell. */
  durationS: number;
}
