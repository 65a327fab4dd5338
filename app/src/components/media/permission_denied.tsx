import type { ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { openSettings, PERMISSION_REASONS, type Permission } from '@/hooks/media/permissions';

interface Props {
  permission: Permission;
  /** Asks again, for someone who is back from the settings. */
  onRetry?(): void;
}

export function PermissionDenied({ permission, onRetry }: Props): ReactNode {
  return (
    <EmptyState
      icon="shield-lock-outline"
      title={`No access to the ${permission}`}
      message={PERMISSION_REASONS[permission]}
    >
      <Button icon="cog" label="Open settings" onPress={openSettings} />
      {onRetry && <Button variant="secondary" label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
