import { useState, type ReactNode } from 'react';
import { Breakdowns } from '@/components/collections/stats/breakdowns';
import { PaidAgainstValue } from '@/components/collections/stats/paid_against_value';
import { StatsSummary } from '@/components/collections/stats/stats_summary';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Segments } from '@/components/ui/controls/segments';
import { useStats } from '@/hooks/collections/stats/use_stats';
import { useCollection } from '@/hooks/collections/use_collections';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';
import { OverTime, PastSales } from '@/components/collections/stats/over_time';

const SCOPES = [
  { value: false, label: 'This collection' },
  { value: true, label: 'Everything' },
];

export default function StatsScreen({ params }: ScreenProps<'Stats'>): ReactNode {
  const navigation = useNavigate();
  const [everything, setEverything] = useState(false);
  const id = everything ? undefined : params.collectionId;
  const query = useStats(id);
  const name = useCollection(id).data?.name ?? (id ? 'This collection' : 'All your collections');
  const openList = (filter: object): void =>
    id ? navigation.push('Collection', { id, ...filter }) : navigation.push('MyItems', filter);
  return (
    <Screen title="Stats">
      {params.collectionId && <Segments choices={SCOPES} value={everything} onChange={setEverything} />}
      <Loaded query={query} skeleton="page">
        {(stats) => (
          <Scroll>
            <StatsSummary name={name} stats={stats} />
            {stats.items > 0 ? (
              <>
                <PaidAgainstValue stats={stats} />
                <OverTime collectionId={id} />
                <Breakdowns stats={stats} onOpen={openList} />
              </>
            ) : (
              <EmptyState
                icon="chart-bar"
                title="Nothing to chart yet"
                message="Add items, and see here what they add up to."
              >
                <Button
                  label="Add an item"
                  onPress={() => navigation.navigate('ItemEditor', { collectionId: id })}
                />
              </EmptyState>
            )}
            {stats.items === 0 && <PastSales collectionId={id} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
