import type { Scheme } from '@vitrine/domain/core/palette';

export type Appearance = Scheme | 'system';
