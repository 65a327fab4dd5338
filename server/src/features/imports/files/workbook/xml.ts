import { SaxesParser } from 'saxes';
import type { Zip } from '../zip.ts';

export type Attributes = Partial<Record<string, string>>;

/** Tags come without their prefix. A tag's text is what follows its last child. */
export interface Visitor {
  open?(tag: string, attributes: Attributes): void;
  text?(more: string): void;
  close?(tag: string, text: string): void;
}

const withoutPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Streams one XML file of an archive past the visitor. */
export async function visitXml(zip: Zip, name: string, visitor: Visitor): Promise<void> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  let text = '';
  parser.on('text', (more) => {
    text += more;
    visitor.text?.(more);
  });
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', (tag) => {
    text = '';
    visitor.open?.(withoutPrefix(tag.name), tag.attributes);
  });
  parser.on('closetag', (tag) => {
    visitor.close?.(withoutPrefix(tag.name), text);
    text = '';
  });
  for await (const chunk of (await zip.stream(name)).setEncoding('utf8')) parser.write(chunk);
  parser.close();
}

/** A copy, which lets go of the chunk of XML that the text was cut from. */
export const detached = (text: string): string => Buffer.from(text).toString();

/** Undoes the escapes of XLSX. */
export function storedText(text: string): string {
  const unescaped = text.replace(/_x([0-9a-f]{4})_/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return detached(unescaped.replaceAll('\0', ''));
}

/** Gathers the runs of one string, without the phonetic hints that Japanese text carries. */
export class Runs {
  readonly #runs: string[] = [];

  close(tag: string, text: string): void {
    if (tag === 't') this.#runs.push(text);
    if (tag === 'rPh') this.#runs.pop();
  }

  take(): string {
    return storedText(this.#runs.splice(0).join(''));
  }
}
