import { wantDetailsText } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/ui/controls/chip';
import { Row } from '@/components/ui/layout/layout';
import { useEntryFill } from '@/hooks/checklists/use_entry_fill';
import type { ItemForm } from '@/hooks/collections/adding/use_draft_form';

/** Under an item's title: the checklist entries that it may be. */
export function EntrySuggestions({ form }: { form: ItemForm }): ReactNode {
  const { offered, take } = useEntryFill(form);
  if (offered.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
    >
      <Row role="group" aria-label="From your checklists">
        {offered.map((entry, at) => (
          <Chip
            key={at}
            icon="format-list-checks"
            label={[entry.title, wantDetailsText(entry)].filter(Boolean).join(' · ')}
            onPress={() => take(entry)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
