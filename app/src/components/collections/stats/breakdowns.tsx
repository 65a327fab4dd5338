import { measuresOf } from '@vitrine/domain/collections/stat_charts';
import { BREAKDOWNS, type Breakdown, type Stats } from '@vitrine/domain/collections/stats';
import { useState, type ReactNode } from 'react';
import { ChipChoice } from '@/components/ui/controls/chip';
import { BreakdownChart } from './breakdown_chart';

interface Props {
  stats: Stats;
  onOpen(filter: Partial<Record<Breakdown, string>>): void;
}

/** The four charts, and the choice of what their bars measure. */
export function Breakdowns({ stats, onOpen }: Props): ReactNode {
  const [chosen, setChosen] = useState<string>();
  const measures = measuresOf(stats);
  const measure = measures.find(({ label }) => label === chosen) ?? measures[0];
  return (
    <>
      <ChipChoice
        label="The charts show"
        choices={measures.map(({ label }) => ({ label, value: label }))}
        value={measure.label}
        onChange={setChosen}
      />
      {BREAKDOWNS.map((breakdown) => (
        <BreakdownChart
          key={breakdown}
          breakdown={breakdown}
          groups={stats.by[breakdown]}
          measure={measure}
          onOpen={(value) => onOpen({ [breakdown]: value })}
        />
      ))}
    </>
  );
}
