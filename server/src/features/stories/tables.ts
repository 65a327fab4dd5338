export {};

declare module '#platform/database/tables.ts' {
  interface Tables {
    stories: { id: string; authorId: string; mediaId: string; createdAt: Date; expiresAt: Date };
    storyViews: { storyId: string; userId: string };
  }
}
