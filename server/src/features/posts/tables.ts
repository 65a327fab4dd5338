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
      createdAt: Date;
    };
    postLikes: { postId: string; userId: string };
  }
}
