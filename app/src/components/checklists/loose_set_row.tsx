import type { LooseSet } from '@vitrine/domain/checklists/checklists';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useNavigate } from '@/hooks/use_navigate';
import { KindPlate } from './set_row';

export function LooseSetRow({ set: { name, category, year, items, gaps } }: { set: LooseSet }): ReactNode {
  const navigation = useNavigate();
  const [open, setOpen] = useState(false);
  const title = year ? `${name} (${year})` : name;
  const span =
    gaps &&
    gaps.last > gaps.first &&
    `${gaps.count > 0 ? countOf(gaps.count, 'gap') : 'no gaps'} from #${gaps.first} to #${gaps.last}`;
  const summary = [countOf(items, 'item'), span].filter(Boolean).join(' · ');

  function make(): void {
    setOpen(false);
    navigation.navigate('ChecklistEditor', {
      name,
      category,
      year: `${year ?? ''}`,
      range: gaps ? `${Math.min(1, gaps.first)}-${gaps.last}` : '',
    });
  }
  function find(): void {
    setOpen(false);
    navigation.navigate('Checklists', { spelling: name, category });
  }
  return (
    <>
      <ListRow
        label={title}
        labelLines={2}
        hint={summary}
        leading={<KindPlate category={category} />}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        <Text color="muted">{summary}</Text>
        {gaps && gaps.count > 0 && <Text selectable>Missing: {gaps.text}</Text>}
        <Button label="Make a checklist" onPress={make} />
        <Button variant="secondary" label="Say which checklist it is" onPress={find} />
      </Sheet>
    </>
  );
}
