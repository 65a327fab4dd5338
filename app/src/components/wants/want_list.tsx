import { fold, searchTexts } from '@vitrine/domain/collections/text_search';
import type { Want } from '@vitrine/domain/market/wants';
import { useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { SearchBox } from '@/components/ui/forms/search_box';
import { ToggleRow } from '@/components/ui/forms/toggle_row';
import { Column } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Sheet } from '@/components/ui/overlays/sheet';
import { useMe } from '@/hooks/accounts/use_session';
import { announceError } from '@/hooks/feedback';
import { useSaveProfile } from '@/hooks/people/use_people';
import { useOnline } from '@/hooks/use_online';
import { useAllWants } from '@/hooks/wants/use_wants';
import { asOnePage } from '@/hooks/whole_list';
import { WantForm } from './want_form';
import { aboutWant, WantRow } from './want_row';

const FEW_ENOUGH_TO_SCAN = 12;

function ShowWantsSwitch(): ReactNode {
  const save = useSaveProfile();
  return (
    <ToggleRow
      label="Show on my profile and public page"
      hint="Sellers can then find you. A list of gaps also tells what you own. Top prices and notes stay private."
      value={useMe().wantsPublic}
      disabled={!useOnline()}
      onChange={(wantsPublic) => void save({ wantsPublic }).catch(announceError)}
    />
  );
}

export function WantList({ header, empty }: { header: ReactNode; empty: ReactNode }): ReactNode {
  const query = useAllWants();
  const wants = query.data?.wants;
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Want>();
  const searchable = useMemo(
    () =>
      (wants ?? []).map((want) => ({ ...want, text: fold(`${want.title} ${aboutWant(want)} ${want.note}`) })),
    [wants],
  );
  const close = (): void => setOpened(undefined);
  return (
    <>
      <PagedList
        query={asOnePage(query, () => searchTexts(searchable, search))}
        header={
          <Column gap="none">
            {header}
            {(search !== '' || searchable.length > FEW_ENOUGH_TO_SCAN) && (
              <SearchBox label="Search your wants" value={search} onChange={setSearch} />
            )}
            {searchable.length > 0 && search === '' && <ShowWantsSwitch />}
          </Column>
        }
        render={(want) => <WantRow want={want} onPress={() => setOpened(want)} />}
        empty={
          search ? (
            <EmptyState icon="magnify" title="Not on your list" message="No want matches this search." />
          ) : (
            empty
          )
        }
      />
      <Sheet open={opened !== undefined} title={opened?.title ?? ''} onClose={close}>
        <WantForm want={opened} onDone={close} />
      </Sheet>
    </>
  );
}
