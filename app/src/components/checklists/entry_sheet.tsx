import { entryText, type Checklist, type Entry } from '@vitrine/domain/checklists/checklists';
import { factsOfEntry } from '@vitrine/domain/checklists/sought';
import { formatMoney } from '@vitrine/domain/core/money';
import { wantRoutes } from '@vitrine/domain/market/wants';
import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/overlays/sheet';
import { WantForm } from '@/components/wants/want_form';
import { useNavigate } from '@/hooks/use_navigate';
import { useCurrency } from '@/hooks/use_server_info';
import { useAllWants, useWantWrite } from '@/hooks/wants/use_wants';
import { Notice } from './notice';

interface Props {
  list: Checklist;
  entry: Entry;
  variants: boolean;
  onClose(): void;
}

/** A missing entry: where to buy it, and the want for it. */
export function EntrySheet({ list, entry, variants, onClose }: Props): ReactNode {
  const navigation = useNavigate();
  const currency = useCurrency();
  const want = useAllWants().data?.wants.find(({ id }) => id === entry.wantId);
  const create = useWantWrite(wantRoutes.wantEntry);
  const { forSale } = entry;
  return (
    <Sheet open title={entryText(entry)} onClose={onClose}>
      {forSale && (
        <Notice
          icon="storefront-outline"
          lead="For sale"
          rest={
            forSale.lowestCents === null ? undefined : `from ${formatMoney(forSale.lowestCents, currency)}`
          }
          onPress={() => {
            onClose();
            navigation.push('Item', { id: forSale.itemId });
          }}
        />
      )}
      <WantForm
        key={want?.id}
        want={want}
        piece={factsOfEntry(list, entry)}
        create={(terms) =>
          create.mutateAsync({ params: { id: list.id }, body: { ...terms, entryId: entry.id, variants } })
        }
        onDone={onClose}
      />
    </Sheet>
  );
}
