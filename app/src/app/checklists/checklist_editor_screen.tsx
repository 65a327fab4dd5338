import { typedChecklist } from '@vitrine/domain/checklists/checklist_form';
import { Category } from '@vitrine/domain/core/categories';
import type { ReactNode } from 'react';
import { ChecklistForm } from '@/components/checklists/checklist_form';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen } from '@/components/ui/layout/screen';
import { useMe } from '@/hooks/accounts/use_session';
import { useFreshChecklist } from '@/hooks/checklists/use_sets';
import type { ScreenProps } from '@/types/screen_params';

function EditChecklist({ id }: { id: string }): ReactNode {
  const query = useFreshChecklist(id);
  if (query.data) {
    const { list, entries } = query.data;
    return <ChecklistForm id={id} entries={entries} start={typedChecklist(list, entries)} />;
  }
  return (
    <Screen editor title="Edit checklist">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

export default function ChecklistEditorScreen({
  params: { id, name, category, year, range },
}: ScreenProps<'ChecklistEditor'>): ReactNode {
  const [interest] = useMe().interests;
  if (id) return <EditChecklist id={id} />;
  const list = { name, category: Category.safeParse(category).data ?? interest, year: Number(year) || null };
  return <ChecklistForm start={typedChecklist(list, [], range)} />;
}
