import type { NotificationKind } from '@vitrine/domain/core/notification_kinds';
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
      mailAt: Date | null;
      mailTries: Generated<number>;
      createdAt: Date;
    };
    mailSettings: { userId: string; alerts: Generated<boolean>; digestAt: Date | null };
    mutedNotifications: { userId: string; kind: NotificationKind };
  }
}
