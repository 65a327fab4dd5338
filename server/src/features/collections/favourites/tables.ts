export {};

declare module '#platform/database/tables.ts' {
  interface Tables {
    favourites: { itemId: string; ownerId: string; createdAt: Date };
  }
}
