import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/writer/zxing_writer.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** A JPEG of 640 by 480 pixels. An add-on follows a "+". */
export async function drawBarcode(format: 'UPCA' | 'EAN13', digits: string): Promise<Buffer> {
  const { svg, error } = await writeBarcode(digits, { format, scale: 4 });
  if (error) throw new Error(error);
  return sharp(Buffer.from(svg))
    .resize(560, 400, { fit: 'contain', background: 'white' })
    .extend({ top: 40, bottom: 40, left: 40, right: 40, background: 'white' })
    .jpeg()
    .toBuffer();
}
