import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { announceError } from '@/hooks/feedback';
import { useApiMutation, useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { BORDER } from '@/theme/theme';
import { createStyles } from '@/theme/use_theme';
import { progressText } from '@vitrine/domain/checklists/checklists';
import { aboutSet } from './set_row';

/** Offers the checklists that the collector's items belong to. It shows nothing when there are none. */
export function KnownSets(): ReactNode {
  const navigation = useNavigate();
  const styles = useStyles();
  const known = useApiQuery(trackingRoutes.untracked, {}, { staleTime: 0 }).data?.known ?? [];
  const track = useApiMutation(trackingRoutes.trackMany);
  const [chosen, setChosen] = useState<string[]>();
  const [first] = known;
  if (!first) return null;

  const allIds = known.map(({ id }) => id);
  async function trackSets(ids: string[]): Promise<void> {
    await track.mutateAsync({ body: { ids } });
    setChosen(undefined);
    if (ids.length > 1) navigation.navigate('Sets');
    else navigation.navigate('Set', { id: ids.join() });
  }
  const trackButton = (ids: string[]): ReactNode => (
    <Button
      grow
      needsNetwork
      label={`Track ${countOf(ids.length, 'set')}`}
      disabled={ids.length === 0}
      busy={track.isPending}
      onPress={() => trackSets(ids).catch(announceError)}
    />
  );
  const noun = known.every(({ category }) => category === 'trading_cards') ? 'cards' : 'pieces';
  return (
    <Column padded style={styles.card}>
      <Text weight="bold">
        {known.length > 1
          ? `You have ${noun} from ${countOf(known.length, 'known set')}. Track them?`
          : `You have ${noun} from a known set, ${first.name}. Track it?`}
      </Text>
      <Row gap="md">
        {known.length > 1 && <Button variant="secondary" label="Choose" onPress={() => setChosen([])} />}
        {trackButton(allIds)}
      </Row>
      {chosen && (
        <Sheet open title="Sets to track" footer={trackButton(chosen)} onClose={() => setChosen(undefined)}>
          <Column gap="none">
            {known.map((list) => {
              const checked = chosen.includes(list.id);
              return (
                <ListRow
                  key={list.id}
                  role="checkbox"
                  aria-checked={checked}
                  label={list.name}
                  hint={[progressText(list), aboutSet(list)].filter(Boolean).join(' · ')}
                  leading={<Icon name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
                  onPress={() =>
                    setChosen(checked ? chosen.filter((id) => id !== list.id) : [...chosen, list.id])
                  }
                />
              );
            })}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: { borderWidth: BORDER, borderColor: colors.trim, backgroundColor: colors.field },
}));
