import type { SubjectKind } from '@vitrine/domain/core/notification_kinds';
import type { GeneratedAlways } from 'kysely';

type SubjectColumns = Record<`${SubjectKind}Id`, string | null>;

declare module '#platform/database/tables.ts' {
  interface Tables {
    comments: SubjectColumns & {
      id: string;
      ownerId: string;
      authorId: string;
      parentId: string | null;
      threadId: GeneratedAlways<string>;
      text: string;
      mentionedIds: string[];
      linkKey: string | null;
      createdAt: Date;
    };
    closedComments: SubjectColumns;
  }
}
