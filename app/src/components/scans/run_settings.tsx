import type { Collection } from '@vitrine/domain/collections/collections';
import { CONDITION_LABELS } from '@vitrine/domain/collections/conditions';
import { pageOfPocket } from '@vitrine/domain/collections/pocket_rules';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Chip, ChipChoice, ChipRow, choicesOf } from '@/components/ui/controls/chip';
import { Column } from '@/components/ui/layout/layout';
import type { RunStore } from '@/hooks/scans/scan_run';
import { useNavigate } from '@/hooks/use_navigate';

const CONDITIONS = choicesOf(CONDITION_LABELS);

export function RunCondition({ store, onChosen }: { store: RunStore; onChosen(): void }): ReactNode {
  return (
    <ChipChoice
      label="Condition"
      choices={CONDITIONS}
      value={useStore(store).condition}
      onChange={(condition) => {
        store.setState({ condition });
        onChosen();
      }}
    />
  );
}

/** Where the run's pieces go, and the one condition that they share. */
export function RunSettings({ store, collection }: { store: RunStore; collection: Collection }): ReactNode {
  const { navigate } = useNavigate();
  const { pieces, condition } = useStore(store);
  const [changing, setChanging] = useState(false);
  const pages = pieces.map(({ pocket }) => pageOfPocket(pocket, collection.pocketsPerPage));
  const [first, last] = [Math.min(...pages), Math.max(...pages)];
  return (
    <Column gap="xs">
      <ChipRow>
        <Chip
          selected
          label={`${collection.name}, ${first === last ? `page ${first}` : `pages ${first}–${last}`}`}
          onPress={() => navigate('Collection', { id: collection.id })}
        />
        {condition && <Chip label={CONDITION_LABELS[condition]} onPress={() => setChanging(!changing)} />}
      </ChipRow>
      {(!condition || changing) && <RunCondition store={store} onChosen={() => setChanging(false)} />}
    </Column>
  );
}
