import { readProductCode } from '@vitrine/domain/collections/barcodes';
import { Asset } from 'expo-asset';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { LocalPhoto } from '@/types/local_file';

// Left alone, the library fetches its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(wasm).uri } });

export async function readBarcode(photo: LocalPhoto): Promise<string | undefined> {
  const picture = await createImageBitmap(await (await fetch(photo.uri)).blob());
  const canvas = new OffscreenCanvas(picture.width, picture.height).getContext('2d');
  canvas?.drawImage(picture, 0, 0);
  const pixels = canvas?.getImageData(0, 0, picture.width, picture.height);
  picture.close();
  return pixels && readProductCode((options) => readBarcodes(pixels, options));
}
