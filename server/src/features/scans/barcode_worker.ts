import { readFile } from 'node:fs/promises';
import { readProductCode } from '@vitrine/domain/collections/barcodes';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Left alone, the library fetches its WebAssembly from a CDN.
const wasm = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export function barcodeIn(jpeg: Uint8Array): Promise<string | undefined> {
  return readProductCode((options) => readBarcodes(jpeg, options));
}
