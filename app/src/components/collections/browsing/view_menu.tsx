import { useState, type ReactNode } from 'react';
import type { Choice } from '@/components/ui/controls/chip';
import { IconButton } from '@/components/ui/controls/icon_button';
import { RadioList } from '@/components/ui/forms/radio_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { VIEW_ICONS } from '@/const/view_icons';
import type { Density, Layout } from '@/hooks/collections/browsing/use_layout';

const CHOICES: Choice<Density | 'list'>[] = [
  { value: 2, label: 'Large tiles', icon: 'view-grid-outline' },
  { value: 3, label: 'Medium tiles', icon: 'apps' },
  { value: 4, label: 'Small tiles', icon: 'view-comfy' },
  { value: 'list', label: 'List', icon: VIEW_ICONS.list },
];

export function ViewMenu({ layout: { view, density, show } }: { layout: Layout }): ReactNode {
  const [open, setOpen] = useState(false);
  function choose(choice: Density | 'list'): void {
    setOpen(false);
    if (choice === 'list') show('list');
    else show('grid', choice);
  }
  return (
    <>
      <IconButton
        icon={VIEW_ICONS[view === 'list' ? view : 'grid']}
        label="Tiles or list"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title="Show as" onClose={() => setOpen(false)}>
        <RadioList
          labelHidden
          label="Show as"
          choices={CHOICES}
          value={view === 'list' ? view : density}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
