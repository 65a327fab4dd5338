import type { Checklist, Entry } from '@vitrine/domain/checklists/checklists';
import { checklistRoutes, type ShowQuery } from '@vitrine/domain/checklists/routes';
import { MAX_PAGE_SIZE } from '@vitrine/domain/core/common';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { useMissingList } from '@/hooks/checklists/use_sets';
import type { Ticking } from '@/hooks/checklists/use_ticking';
import { useApiPages } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';
import { usePageWidth } from '@/hooks/use_page_width';
import { asOnePage } from '@/hooks/whole_list';
import { EntrySheet } from './entry_sheet';
import { EntrySlot } from './entry_slot';

interface Props extends Required<ShowQuery> {
  list: Checklist;
  /** Whose progress it is, if not one's own. */
  userId?: string;
  ticking: Ticking;
  header: ReactElement;
}

const NOTHING = {
  all: ['No entries yet', 'Edit the checklist, or load a file that lists this set.'],
  missing: ['Nothing is missing', 'Every slot is filled.'],
  owned: ['None yet', 'An item counts once it names this set and its number.'],
  spares: ['No spares', 'A second copy of a piece shows here.'],
} as const;

const SMALL_PHONE = 360;

const UNKNOWN = { language: '', year: null, pieces: 0, spares: 0, item: null, wantId: null, forSale: null };

export function EntryGrid({ list, userId, show, variants, ticking, header }: Props): ReactNode {
  const navigation = useNavigate();
  const [opened, setOpened] = useState<Entry>();
  const live = useApiPages(checklistRoutes.entries, {
    params: { id: list.id },
    query: { userId, show, variants, limit: MAX_PAGE_SIZE },
  });
  const columns = usePageWidth() < SMALL_PHONE ? 3 : 4;
  const saved = useMissingList(list);
  // The device's copy is whole, where the pages that were read may not be.
  const fromDevice =
    (!useOnline() || !live.data) && show === 'missing' && !userId && saved.data !== undefined;

  function pressOf(entry: Entry): { ticked?: boolean; onPress?(): void } {
    const { id, item } = entry;
    if (fromDevice) return {};
    if (ticking.into) {
      const canTick = id in ticking.ticked || !item;
      return canTick
        ? { ticked: ticking.ticked[id] !== undefined, onPress: () => ticking.toggle(entry) }
        : {};
    }
    if (!item && ticking.ticked[id]) return { ticked: true };
    if (item) return { onPress: () => navigation.push('Item', { id: item.id }) };
    return userId ? {} : { onPress: () => setOpened(entry) };
  }
  const [title, message] = NOTHING[show];
  return (
    <>
      <PagedList
        query={
          fromDevice
            ? asOnePage(saved, (missing) =>
                missing[variants ? 'entries' : 'numbers'].map((entry, at): Entry => ({
                  ...UNKNOWN,
                  ...entry,
                  id: `${at}`,
                })),
              )
            : live
        }
        columns={columns}
        header={header}
        extraData={ticking}
        render={(entry) => (
          <EntrySlot
            entry={userId ? { ...entry, wantId: null, forSale: null } : entry}
            category={list.category}
            {...pressOf(entry)}
          />
        )}
        empty={<EmptyState icon="format-list-checks" title={title} message={message} />}
      />
      {opened && (
        <EntrySheet list={list} entry={opened} variants={variants} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
