import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { ReadableStream as WebStream } from 'node:stream/web';
import { Decrypter, Encrypter } from 'age-encryption';
import { StartupError } from '#platform/startup/startup_error.ts';

// The format is age's, so `age --decrypt` opens a backup too.

const AGE_HEADER = 'age-encryption.org/';

export type Bytes = AsyncIterable<Uint8Array>;

const webStreamOf = (bytes: Bytes): ReadableStream<Uint8Array> =>
  WebStream.from(bytes) as ReadableStream<Uint8Array>;

export async function* encrypted(plain: Bytes, passphrase: string): Bytes {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  yield* await encrypter.encrypt(webStreamOf(plain));
}

/** The file's bytes, decrypted if need be. Reading them throws where an encrypted file was changed or cut short. */
export async function* plainBytesOf(file: string, passphrase: string | undefined): Bytes {
  const header = await text(createReadStream(file, { end: AGE_HEADER.length - 1 }));
  if (header !== AGE_HEADER) return yield* createReadStream(file);
  if (!passphrase) throw new StartupError(`${file} is encrypted. Set BACKUP_PASSPHRASE to its passphrase.`);
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  await using source = createReadStream(file);
  yield* await decrypter.decrypt(webStreamOf(source)).catch(() => {
    throw new StartupError(`BACKUP_PASSPHRASE does not open ${file}. Nothing was restored.`);
  });
}
