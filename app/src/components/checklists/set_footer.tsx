import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { countOf } from '@vitrine/domain/core/wording';
import { wantRoutes } from '@vitrine/domain/market/wants';
import { useState, type ReactNode } from 'react';
import { CollectionSelect } from '@/components/collections/collection_select';
import { Button } from '@/components/ui/controls/button';
import { Column } from '@/components/ui/layout/layout';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import type { Destination, Ticking } from '@/hooks/checklists/use_ticking';
import { announceError, announceSaved } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { useWantWrite } from '@/hooks/wants/use_wants';
import type { OwnSetProps } from './set_heading';

const REPORT = { onError: announceError };

export function TickingFooter({ ticking: { into, ticked, finish } }: { ticking: Ticking }): ReactNode {
  const states = Object.values(ticked);
  return (
    <>
      <Column gap="none" grow>
        <Text weight="bold" numberOfLines={1}>
          {states.filter(Boolean).length} added to {into?.name}
        </Text>
        <Text size="caption" color="muted">
          Tap a slot to add it, and again to undo.
        </Text>
      </Column>
      <Button label="Done" busy={states.includes(null)} onPress={finish} />
    </>
  );
}

export function TrackButton({ id }: { id: string }): ReactNode {
  const track = useApiMutation(trackingRoutes.track);
  return (
    <Button
      grow
      needsNetwork
      label="Track this set"
      busy={track.isPending}
      onPress={() => track.mutate({ params: { id } }, REPORT)}
    />
  );
}

export function TickButton({ onStart }: { onStart(into: Destination): void }): ReactNode {
  const [open, setOpen] = useState(false);
  const [into, setInto] = useState<Destination>();
  return (
    <>
      <Button grow needsNetwork variant="secondary" label="Tick what I have" onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        title="Tick what I have"
        onClose={() => setOpen(false)}
        footer={<Button grow label="Start ticking" disabled={!into} onPress={() => into && onStart(into)} />}
      >
        <Text color="muted">Each tap adds a named item. It waits in Needs photo, with no condition yet.</Text>
        <CollectionSelect
          label="Add them to"
          value={into?.id}
          onChange={(_, collection) => setInto(collection)}
        />
      </Sheet>
    </>
  );
}

export function WantMissingButton({ list, summary, variants }: OwnSetProps): ReactNode {
  const navigation = useNavigate();
  const [want, unwant] = [useWantWrite(wantRoutes.wantMissing), useWantWrite(wantRoutes.removeMany)];
  if (summary && summary.wanted === summary.missing)
    return <Button grow label="See my wants" onPress={() => navigation.navigate('Wants', {})} />;

  async function wantAll(): Promise<void> {
    const body = await want.mutateAsync({ params: { id: list.id }, query: { variants } });
    announceSaved(`Added ${countOf(body.ids.length, 'want')}.`, {
      label: 'Undo',
      onPress: () => unwant.mutate({ body }, REPORT),
    });
  }
  return (
    <Button
      grow
      needsNetwork
      label="Want all missing"
      busy={want.isPending}
      onPress={() => wantAll().catch(announceError)}
    />
  );
}
