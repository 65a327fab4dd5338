import type { Collection, ViewQuery } from '@vitrine/domain/collections/collections';
import { pageOfPocket, pocketLabel } from '@vitrine/domain/collections/pocket_rules';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/layout/list_row';
import { VIEW_ICONS } from '@/const/view_icons';
import { useNavigate } from '@/hooks/use_navigate';

interface Props {
  pocket: number;
  collection: Collection;
  view: ViewQuery;
}

/** Says where an item is in its binder, and opens the binder there. */
export function PocketLink({ pocket, collection: { id, pocketsPerPage }, view }: Props): ReactNode {
  const navigation = useNavigate();
  const page = String(pageOfPocket(pocket, pocketsPerPage));
  return (
    <ListRow
      role="link"
      icon={VIEW_ICONS.binder}
      label={`On ${pocketLabel(pocket, pocketsPerPage)}`}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.push('Collection', { id, ...view, view: 'binder', page })}
    />
  );
}
