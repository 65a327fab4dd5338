import type { Generated } from 'kysely';

/** With no bucket, the files are in `DATA_DIR`. */
export type StorePlace = Partial<Record<'DATA_DIR' | 'S3_BUCKET' | 'S3_ENDPOINT' | 'S3_REGION', string>>;

/** Every table, by its camelCase name. Each area adds its own in its `tables.ts`. */
export interface Tables {
  installation: {
    singleton: Generated<boolean>;
    deployment: boolean;
    secret: Buffer;
    clockOffsetMs: number;
    store: StorePlace | null;
  };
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
