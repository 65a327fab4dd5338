import type { ViewQuery } from '@vitrine/domain/collections/collections';
import { lazy, useMemo, useState, type ReactNode } from 'react';
import { Panes } from '@/components/ui/layout/panes';
import { Beside, type Opened } from '@/hooks/collections/desk/beside';
import { useDesk, usePageWidth } from '@/hooks/use_page_width';

const ItemPanel = lazy(() => import('./item_panel'));
const NARROWEST_PANEL = 336;

export function WithItemBeside({
  view = {},
  children,
}: {
  view?: ViewQuery;
  children: ReactNode;
}): ReactNode {
  const desk = useDesk();
  const width = Math.max(NARROWEST_PANEL, Math.round(usePageWidth() * 0.28));
  const [opened, open] = useState<Opened>();
  const beside = useMemo(() => (desk ? { opened, open } : null), [desk, opened]);
  const panel = desk && opened && (
    <ItemPanel
      key={opened.trailId}
      id={opened.itemId}
      view={view}
      onShow={(itemId) => open({ ...opened, itemId })}
      onClose={() => open(undefined)}
    />
  );
  return (
    <Beside value={beside}>
      <Panes side="right" width={width} aside={panel}>
        {children}
      </Panes>
    </Beside>
  );
}
