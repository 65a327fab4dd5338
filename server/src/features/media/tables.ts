import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    storageUse: { userId: string; bytes: number };
    media: {
      id: string;
      uploaderId: string | null;
      kind: 'photo' | 'video';
      width: number;
      height: number;
      placeholder: string;
      bytes: Generated<number>;
      finishAt: Date | null;
      durationS: number | null;
      videoType: string | null;
      compressed: Generated<boolean>;
      dropOriginalAt: Date | null;
      epoch: Generated<number>;
      referenceCount: Generated<number>;
      discardAt: Date | null;
      createdAt: Date;
    };
  }
}
