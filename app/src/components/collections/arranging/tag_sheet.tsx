import { splitTags } from '@vitrine/domain/collections/item_values';
import { Tags } from '@vitrine/domain/collections/items';
import { countOf, formatCount } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Chip, ChipRow } from '@/components/ui/controls/chip';
import { Field } from '@/components/ui/forms/field';
import { Loaded } from '@/components/ui/feedback/loaded';
import { TextField } from '@/components/ui/forms/text_field';
import { useBulk, useSelectionSummary, type Bulk } from '@/hooks/collections/arranging/use_bulk';
import { useSheetGuard } from '@/hooks/use_sheet_guard';
import { ActionSheet, type BulkSheetProps } from './action_sheet';

interface FormProps {
  /** Those that the items have now. */
  tags: { tag: string; count: number }[];
  request: BulkSheetProps['picked']['request'];
  bulk: Bulk;
}

function TagForm({ tags, request, bulk }: FormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const [remove, setRemove] = useState<string[]>([]);
  const add = Tags.safeParse(splitTags(typed));
  const ready = add.success && add.data.length + remove.length > 0;
  const toggle = (tag: string): void =>
    setRemove(remove.includes(tag) ? remove.filter((other) => other !== tag) : [...remove, tag]);
  const apply = (): void => {
    if (ready && !bulk.busy) bulk.apply({ ...request, action: 'tag', add: add.data, remove });
  };
  useSheetGuard(typed.trim() !== '' && !bulk.busy);
  return (
    <>
      <TextField
        label="Add tags"
        hint="Separate them with commas."
        placeholder="holo, first print"
        autoCapitalize="none"
        value={typed}
        error={add.error?.issues[0]?.message}
        onChangeText={setTyped}
        onSubmitEditing={apply}
      />
      {tags.length > 0 && (
        <Field label="Remove tags" hint="Tap the ones to take off.">
          <ChipRow>
            {tags.map(({ tag, count }) => (
              <Chip
                key={tag}
                role="checkbox"
                label={`#${tag} · ${formatCount(count)}`}
                icon={remove.includes(tag) ? 'close' : undefined}
                selected={remove.includes(tag)}
                onPress={() => toggle(tag)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <Button needsNetwork label="Save tags" disabled={!ready} busy={bulk.busy} onPress={apply} />
    </>
  );
}

export function TagSheet({ picked, onClose, onDone }: BulkSheetProps): ReactNode {
  const bulk = useBulk(onDone);
  const summary = useSelectionSummary(picked.request);
  return (
    <ActionSheet
      title={`Tag ${countOf(picked.size, 'item')}`}
      size={picked.size}
      request={bulk}
      onClose={onClose}
    >
      <Loaded query={summary}>
        {({ tags }) => <TagForm tags={tags} request={picked.request} bulk={bulk} />}
      </Loaded>
    </ActionSheet>
  );
}
