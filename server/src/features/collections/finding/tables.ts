import type { GeneratedAlways } from 'kysely';

declare module '../tables.ts' {
  interface ItemsTable {
    titleKey: GeneratedAlways<string>;
    numberKey: GeneratedAlways<string | null>;
    paidKey: GeneratedAlways<number | null>;
    valueKey: GeneratedAlways<number | null>;
    privateText: GeneratedAlways<string>;
  }
}
