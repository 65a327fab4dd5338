import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { wantRoutes } from '@vitrine/domain/market/wants';
import { useState, type ReactElement, type ReactNode } from 'react';
import { SetRow } from '@/components/checklists/set_row';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { shownData } from '@/components/ui/feedback/loaded';
import { Column, Row } from '@/components/ui/layout/layout';
import { PagedList } from '@/components/ui/layout/paged_list';
import { SectionTitle } from '@/components/ui/layout/section_title';
import { useMe } from '@/hooks/accounts/use_session';
import { useApiPages, useApiQuery } from '@/hooks/use_api';
import { useNavigate } from '@/hooks/use_navigate';
import { asOnePage } from '@/hooks/whole_list';
import { isRefusal } from '@/utils/request_error';
import { WantRow } from './want_row';

const FIRST_SETS = 5;

interface Props {
  userId: string;
  header: ReactElement;
  as?: 'visitor';
}

/** A profile's tab: the collector's sets, and their wants if they show them. */
export function ProfileSets({ userId, header, as }: Props): ReactNode {
  const navigation = useNavigate();
  const isMine = useMe().id === userId && !as;
  const [shown, setShown] = useState(FIRST_SETS);
  const sets = useApiQuery(trackingRoutes.shown, { params: { id: userId }, query: { as } });
  const wants = useApiPages(wantRoutes.ofUser, { params: { id: userId } });
  const lists = shownData(sets)?.checklists ?? [];
  return (
    <PagedList
      // Wants that are not shown are refused, which is no failure here.
      query={isRefusal(wants.error) || wants.data?.length === 0 ? asOnePage(sets, () => []) : wants}
      header={
        <Column>
          {header}
          {isMine && (
            <Row gap="md">
              <Button
                grow
                variant="secondary"
                icon="format-list-checks"
                label="My sets"
                onPress={() => navigation.navigate('Sets')}
              />
              <Button
                grow
                variant="secondary"
                icon="star-outline"
                label="My wants"
                onPress={() => navigation.navigate('Wants', {})}
              />
            </Row>
          )}
          <Column gap="none">
            {lists.slice(0, shown).map((list) => (
              <SetRow key={list.id} list={list} userId={userId} />
            ))}
            {lists.length > shown && (
              <Button variant="quiet" label="More sets" onPress={() => setShown(shown * 4)} />
            )}
          </Column>
          {Boolean(shownData(wants)?.length) && <SectionTitle>Looking for</SectionTitle>}
        </Column>
      }
      render={(want) => (
        <WantRow
          want={want}
          onPress={() =>
            isMine
              ? navigation.navigate('Wants', { tab: 'list' })
              : navigation.navigate('MyItems', { q: want.title })
          }
        />
      )}
      empty={
        lists.length === 0 && (
          <EmptyState
            icon="format-list-checks"
            title="No sets yet"
            message={
              isMine ? 'Track a set to see how far you are.' : 'This collector shows no sets or wants.'
            }
          />
        )
      }
    />
  );
}
