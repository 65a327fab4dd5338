import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';

export function LiveUnavailable(): ReactNode {
  return (
    <EmptyState
      icon="broadcast-off"
      title="Live is unavailable"
      message="This server or this build of the app cannot carry live video. Posts and stories still work."
    />
  );
}
