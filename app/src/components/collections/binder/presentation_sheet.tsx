import {
  CollectionView,
  Presentation,
  VIEW_LABELS,
  type Collection,
} from '@vitrine/domain/collections/collections';
import { POCKETS_PER_PAGE } from '@vitrine/domain/collections/pocket_rules';
import { SORTS } from '@vitrine/domain/collections/sorts';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { ChipChoice } from '@/components/ui/controls/chip';
import { ErrorText } from '@/components/ui/forms/field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { VIEW_ICONS } from '@/const/view_icons';
import { useEditCollection } from '@/hooks/collections/arranging/use_collection_changes';
import { feelSaved } from '@/hooks/feedback';
import { messageOf } from '@/utils/request_error';
import { OrderFields } from './order_fields';

const VIEWS = CollectionView.options.map((value) => ({
  value,
  label: VIEW_LABELS[value],
  icon: VIEW_ICONS[value],
}));
const PAGE_SIZES = POCKETS_PER_PAGE.map((value) => ({ value, label: `${value} pockets` }));

interface Props {
  collection: Collection;
  onSaved(view: CollectionView): void;
  onClose(): void;
}

export function PresentationSheet({ collection, onSaved, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState(() => Presentation.parse(collection));
  const edit = useEditCollection();
  const change = (part: Partial<Presentation>): void => setChosen({ ...chosen, ...part });
  function onSuccess(): void {
    feelSaved();
    onClose();
    onSaved(chosen.view);
  }
  const save = (
    <Button
      grow
      needsNetwork
      label="Save"
      busy={edit.isPending}
      onPress={() => edit.mutate({ params: { id: collection.id }, body: chosen }, { onSuccess })}
    />
  );
  return (
    <Sheet open title="How it opens" footer={save} onClose={onClose}>
      <ChipChoice
        label="View"
        hint="What visitors and the public page get first"
        choices={VIEWS}
        value={chosen.view}
        onChange={(view) => change({ view })}
      />
      <ChipChoice
        label="Binder page"
        choices={PAGE_SIZES}
        value={chosen.pocketsPerPage}
        onChange={(pocketsPerPage) => change({ pocketsPerPage })}
      />
      {chosen.view !== 'binder' && (
        <OrderFields
          label="Sort by"
          offers={(sort) => !SORTS[sort].ownerOnly}
          value={chosen}
          onChange={change}
        />
      )}
      <ErrorText message={edit.error ? messageOf(edit.error) : undefined} />
    </Sheet>
  );
}
