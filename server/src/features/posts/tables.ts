export {};

declare module '#platform/database/tables.ts' {
  interface Tables {
    posts: {
      id: string;
      authorId: string;
      caption: string;
      mediaIds: string[];
      taggedItemIds: string[];
      taggedCollectionId: string | null;
      pickupsCollectionId: string | null;
      pickupsUntil: Date | null;
      createdAt: Date;
    };
    postLikes: { postId: string; userId: string };
  }
}
