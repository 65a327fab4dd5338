import type { Generated } from 'kysely';

/** Every table, by its camelCase name. Each area adds its own in its `tables.ts`. */
export interface Tables {
  installation: { singleton: Generated<boolean>; deployment: boolean; secret: Buffer; clockOffsetMs: number };
  rateLimits: { key: string; uses: number; resetsAt: Date };
  idempotencyKeys: {
    authId: string;
    key: string;
    fingerprint: string;
    /** The first reply's JSON, or null while the write is under way and once it is erased. */
    reply: string | null;
    shownIds: string[] | null;
    erased: Generated<boolean>;
    expiresAt: Date;
  };
}
