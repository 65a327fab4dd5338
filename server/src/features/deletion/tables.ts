import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    deletionRequests: { userId: string; requestedAt: Date; purgeAt: Date; recorded: Generated<boolean> };
  }
}
