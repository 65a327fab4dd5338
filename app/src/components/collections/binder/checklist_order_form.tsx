import type { ChecklistOrder } from '@vitrine/domain/checklists/binder_order';
import { progressText } from '@vitrine/domain/checklists/checklists';
import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { Loaded } from '@/components/ui/feedback/loaded';
import { SelectField } from '@/components/ui/forms/select_field';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { useApiQuery } from '@/hooks/use_api';

export function ChecklistOrderForm({
  label,
  onChoose,
}: {
  label: string;
  onChoose(order: ChecklistOrder): void;
}): ReactNode {
  const [chosenId, setChosenId] = useState<string>();
  const [gaps, setGaps] = useState(true);
  return (
    <Loaded query={useApiQuery(trackingRoutes.tracked, {})}>
      {({ checklists }) => {
        const checklistId = chosenId ?? checklists[0]?.id;
        if (!checklistId)
          return (
            <EmptyState
              icon="format-list-checks"
              title="You track no sets yet"
              message="Track one under Sets on your profile, and this binder can follow its order."
            />
          );
        const choices = checklists.map((list) => ({
          value: list.id,
          label: list.name,
          hint: progressText(list),
        }));
        return (
          <>
            <SelectField
              label="Set"
              hint="Spares and other items go after it"
              choices={choices}
              value={checklistId}
              onChange={setChosenId}
            />
            <ToggleRow label="Leave a gap for each missing number" value={gaps} onChange={setGaps} />
            <Button needsNetwork label={label} onPress={() => onChoose({ checklistId, gaps })} />
          </>
        );
      }}
    </Loaded>
  );
}
