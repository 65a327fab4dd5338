import { offerRoutes, type Offer } from '@vitrine/domain/market/offers';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout/layout';
import { ListRow } from '@/components/ui/layout/list_row';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';

/** No event tells of an edit to a piece. */
const POLL_MS = 4000;

/** Imported rows often have no photo yet, and only their owner can give them one. */
export function IncompletePieces({ offer, myId }: { offer: Offer; myId: string }): ReactNode {
  const { navigate } = useNavigate();
  const waits = offer.incomplete.length > 0;
  useApiQuery(offerRoutes.get, waits ? { params: { id: offer.id } } : null, { refetchInterval: POLL_MS });
  if (!waits) return null;
  return (
    <Column gap="none">
      <SectionTitle>Before it can be accepted</SectionTitle>
      {offer.incomplete.map(({ itemId: id, ownerId, title, lacks }) => (
        <ListRow
          key={id}
          icon="alert-circle-outline"
          label={ownerId === myId ? `Give ${title} ${lacks}` : `They must give ${title} ${lacks}`}
          trailing={<Icon name="chevron-right" />}
          onPress={() => (ownerId === myId ? navigate('ItemEditor', { id }) : navigate('Item', { id }))}
        />
      ))}
    </Column>
  );
}
