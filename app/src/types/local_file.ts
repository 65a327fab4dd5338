/** A file on the device. On the web, `uri` is a blob or data URL. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface LocalPhoto extends LocalFile {
  width: number;
  height: number;
}
