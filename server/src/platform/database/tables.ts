/** Every table, by its camelCase name. Each area adds its own in its `tables.ts`. */
export interface Tables {
  installation: { deployment: boolean; secret: Buffer; clockOffsetMs: number };
  rateLimits: { key: string; uses: number; resetsAt: Date };
  idempotencyKeys: {
    authId: string;
    key: string;
    fingerprint: string;
    /** The first reply's JSON, or null while the write is under way. */
    reply: string | null;
    expiresAt: Date;
  };
}
