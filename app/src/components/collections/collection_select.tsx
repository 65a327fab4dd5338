import { MODE_LABELS, VISIBILITY_LABELS, type Collection } from '@vitrine/domain/collections/collections';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Field } from '@/components/ui/forms/field';
import { Column } from '@/components/ui/layout/layout';
import { SelectField } from '@/components/ui/forms/select_field';
import { Sheet } from '@/components/ui/overlays/sheet';
import { VISIBILITY_ICONS } from '@/const/visibility_icons';
import { useMe } from '@/hooks/accounts/use_session';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { messageOf } from '@/utils/request_error';
import { QuickCollection } from './adding/quick_collection';

const NEW = 'new';

interface Props {
  value: string | null | undefined;
  onChange(id: string, collection: Collection): void;
  error?: string;
  /** Which of the collections to offer. */
  only?(collection: Collection): boolean;
  label?: string;
  /** Nothing is being put into it. */
  justLooking?: boolean;
}

/** Picks one of the signed-in collector's collections, or makes a new one on the spot. */
export function CollectionSelect({
  value,
  onChange,
  error,
  only,
  label = 'Collection',
  justLooking,
}: Props): ReactNode {
  const query = useCollectionsOf(useMe().id);
  const [creating, setCreating] = useState(false);
  const offered = (query.data ?? []).filter((collection) => only?.(collection) ?? true);
  const choices = offered.map(({ id, name, mode, visibility, itemCount }) => ({
    value: id,
    label: name,
    icon: VISIBILITY_ICONS[visibility],
    hint: `${MODE_LABELS[mode]} · ${VISIBILITY_LABELS[visibility]} · ${countOf(itemCount, 'item')}`,
  }));
  const announces = offered.some(
    ({ id, pickups, visibility }) => id === value && pickups && visibility === 'community',
  );

  function choose(id: string): void {
    const chosen = offered.find((collection) => collection.id === id);
    if (chosen) onChange(id, chosen);
    else setCreating(true);
  }

  return (
    <Column gap="xs">
      {query.data && offered.length === 0 ? (
        <Field label={label} error={error}>
          <Button
            needsNetwork
            variant="secondary"
            icon="plus"
            label="New collection"
            onPress={() => setCreating(true)}
          />
        </Field>
      ) : (
        <SelectField
          label={label}
          value={value}
          hint={announces && !justLooking ? 'Followers will see what you add, on their Home.' : undefined}
          error={error ?? (query.error && !query.data ? messageOf(query.error) : undefined)}
          choices={[...choices, { value: NEW, label: 'New collection', icon: 'plus' }]}
          onChange={choose}
        />
      )}
      {query.error && !query.data && (
        <Button variant="quiet" icon="refresh" label="Retry" onPress={() => query.refetch()} />
      )}
      <Sheet open={creating} title="New collection" onClose={() => setCreating(false)}>
        <QuickCollection
          onCreated={(collection) => {
            setCreating(false);
            onChange(collection.id, collection);
          }}
        />
      </Sheet>
    </Column>
  );
}
