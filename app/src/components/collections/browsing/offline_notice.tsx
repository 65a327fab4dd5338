import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { Text } from '@/components/ui/text';
import type { Browse } from '@/hooks/collections/browsing/use_browse';

export function OfflineNotice({ browse: { offline } }: { browse: Browse }): ReactNode {
  if (!offline) return null;
  return (
    <Row>
      <Icon name="cloud-off-outline" size={16} color="muted" />
      <Column grow>
        <Text size="caption" color="muted">
          {`From this device’s copy, updated ${formatDistanceToNowStrict(offline.checkedAt, { addSuffix: true })}.`}
        </Text>
      </Column>
    </Row>
  );
}
