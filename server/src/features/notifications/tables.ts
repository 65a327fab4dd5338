import type { NotificationKind, SubjectKind } from '@vitrine/domain/core/notification_kinds';
import type { Generated } from 'kysely';

declare module '#platform/database/tables.ts' {
  interface Tables {
    notifications: {
      id: string;
      userId: string;
      actorId: string | null;
      kind: NotificationKind;
      refId: string;
      text: string;
      read: Generated<boolean>;
      groupId: string | null;
      subject: SubjectKind | null;
      itemIds: string[] | null;
      linkKey: string | null;
      mailAt: Date | null;
      mailTries: Generated<number>;
      createdAt: Date;
    };
    notificationActors: {
      id: string;
      groupId: string;
      actorId: string;
      subjectId: string;
      commentId: string | null;
    };
    mailSettings: {
      userId: string;
      alerts: Generated<boolean>;
      digestAt: Date | null;
      digestSince: Generated<Date>;
    };
    mutedNotifications: { userId: string; kind: NotificationKind };
  }
}
