import { useState, type ReactNode } from 'react';
import { ChipChoice } from '@/components/ui/controls/chip';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Column } from '@/components/ui/layout/layout';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { Text } from '@/components/ui/text';
import { useReturns, useWorthHistory } from '@/hooks/collections/stats/use_values';
import { Movers, SalesProfit } from './returns';
import { WorthChart } from './worth_chart';

const PERIODS = [
  { value: 30, label: '30 days' },
  { value: 365, label: 'A year' },
  { value: undefined, label: 'All time' },
];

export function OverTime({ collectionId }: { collectionId: string | undefined }): ReactNode {
  const [days, setDays] = useState<number>();
  const history = useWorthHistory({ collectionId, days });
  const { movers = [], sales = [] } = useReturns({ collectionId, days }).data ?? {};
  return (
    <>
      <Column role="group" aria-label="Over time" gap="sm">
        <SectionTitle>Over time</SectionTitle>
        <Loaded query={history} skeleton="rows">
          {({ items }) => {
            const currencies = Object.keys({ ...items.at(-1)?.paidCents, ...items.at(-1)?.valueCents });
            if (items.length < 2 || currencies.length === 0)
              return (
                <Text size="small" color="muted">
                  Change an item’s value, or import a newer price export as “Values only”, and its course
                  shows here.
                </Text>
              );
            return (
              <>
                <ChipChoice label="Period" labelHidden choices={PERIODS} value={days} onChange={setDays} />
                {currencies.map((currency) => (
                  <WorthChart key={currency} history={items} currency={currency} />
                ))}
              </>
            );
          }}
        </Loaded>
      </Column>
      <Movers movers={movers} />
      <SalesProfit sales={sales} />
    </>
  );
}

/** For where everything has been sold. */
export function PastSales({ collectionId }: { collectionId: string | undefined }): ReactNode {
  return <SalesProfit sales={useReturns({ collectionId }).data?.sales ?? []} />;
}
