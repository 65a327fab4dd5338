export {};

declare module '#platform/database/tables.ts' {
  interface Tables {
    deletionRequests: { userId: string; requestedAt: Date; purgeAt: Date };
  }
}
