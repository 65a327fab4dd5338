declare module '#platform/database/tables.ts' {
  interface Tables {
    fingerprints: {
      mediaId: string;
      ownerId: string;
      dueAt: Date | null;
      serial: number | null;
      layouts: Buffer | null;
      detail: Buffer | null;
    };
  }
}

export {};
