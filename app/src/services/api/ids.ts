import { getRandomBytes } from '@/services/device/random_bytes';

/** Unlike `randomUUID`, this also works on a page served over plain HTTP. */
export function randomKey(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
