import type { NotificationKind } from '@vitrine/domain/core/notifications';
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
      createdAt: Date;
    };
    mutedNotifications: { userId: string; kind: NotificationKind };
  }
}
