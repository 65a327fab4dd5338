import { scanRoutes } from '@vitrine/domain/collections/scans';
import type { LocalPhoto } from '@/types/local_file';
import { call } from '@/services/api/http';
import { shrinkPhoto } from './photo_source';

/** A phone's own scanner cannot read a comic's add-on, and Hermes runs no WebAssembly, so our server reads it. */
export async function readBarcode(photo: LocalPhoto, signal?: AbortSignal): Promise<string | undefined> {
  const { code } = await call(scanRoutes.readBarcode, {}, { file: await shrinkPhoto(photo), signal });
  return code ?? undefined;
}
