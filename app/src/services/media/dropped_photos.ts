import type { LocalPhoto } from '@/types/local_file';

/** `others` counts the files that came along and are no pictures. */
export type OnDrop = (photos: LocalPhoto[], others: number) => void;

/** Null on a phone, which has nothing to drop or paste files onto. */
export const watchDrops: ((onDrop: OnDrop) => () => void) | null = null;
