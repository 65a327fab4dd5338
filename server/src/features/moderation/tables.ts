import type { ModerationAction, Report, TargetKind } from '@vitrine/domain/safety/moderation';

declare module '#platform/database/tables.ts' {
  interface Tables {
    reports: {
      id: string;
      reporterId: string;
      targetKind: TargetKind;
      targetId: string;
      authorId: string;
      reason: string;
      title: string;
      text: string;
      mediaIds: string[];
      status: Report['status'];
      createdAt: Date;
    };
    suspensionNotices: { userId: string; about: string; reason: string; createdAt: Date };
    moderationActions: {
      id: string;
      moderatorId: string | null;
      subjectId: string | null;
      action: ModerationAction['action'];
      targetKind: ModerationAction['targetKind'];
      reportId: string | null;
      orderId: string | null;
      createdAt: Date;
    };
  }
}
