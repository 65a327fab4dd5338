import type { LiveSession } from '@vitrine/domain/social/live';

declare module '#platform/database/tables.ts' {
  interface Tables {
    lives: Pick<LiveSession, 'id' | 'hostId' | 'title' | 'status' | 'source' | 'viewerPeak'> & {
      startedAt: Date;
      absentAt: Date;
    };
    liveViewers: { liveId: string; userId: string; absentAt: Date };
  }
}
