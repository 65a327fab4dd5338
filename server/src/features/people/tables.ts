export {};

declare module '#platform/database/tables.ts' {
  interface Tables {
    follows: { followerId: string; followeeId: string; createdAt: Date };
    blocks: { blockerId: string; blockedId: string; createdAt: Date };
  }
}
