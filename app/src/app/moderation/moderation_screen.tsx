import { useState, type ReactNode } from 'react';
import {
  DisputeQueue,
  ModerationRecord,
  ReportQueue,
  SuspensionList,
} from '@/components/moderation/moderation_lists';
import { choicesOf } from '@/components/ui/controls/chip';
import { Screen } from '@/components/ui/layout/screen';
import { Segments } from '@/components/ui/controls/segments';
import { Column } from '@/components/ui/layout/layout';
import { narrow } from '@/theme/theme';

const LISTS = {
  reports: ReportQueue,
  orders: DisputeQueue,
  suspended: SuspensionList,
  record: ModerationRecord,
};
const SEGMENTS = choicesOf({
  reports: 'Reports',
  orders: 'Orders',
  suspended: 'Suspended',
  record: 'Log',
});

export default function ModerationScreen(): ReactNode {
  const [segment, setSegment] = useState<keyof typeof LISTS>('reports');
  const List = LISTS[segment];
  return (
    <Screen title="Moderator queue">
      <Column style={narrow}>
        <Segments choices={SEGMENTS} value={segment} onChange={setSegment} />
      </Column>
      <List />
    </Screen>
  );
}
