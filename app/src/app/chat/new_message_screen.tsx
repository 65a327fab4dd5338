import type { UserSummary } from '@vitrine/domain/core/accounts';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ListRow } from '@/components/ui/layout/list_row';
import { Loaded } from '@/components/ui/feedback/loaded';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { useInbox, useOpenConversation, usePeopleIFollow } from '@/hooks/chat/use_chat';
import { useNavigate } from '@/hooks/use_navigate';
import type { ScreenProps } from '@/types/screen_params';

/** Recent conversations first, then the people followed. */
function Recipients({ onPick }: { onPick(userId: string): void }): ReactNode {
  const navigation = useNavigate();
  const recent = (useInbox().data ?? []).map(({ other }) => other);
  const row = (person: UserSummary): ReactNode => (
    <ListRow
      key={person.id}
      label={person.handle}
      leading={<Avatar user={person} />}
      onPress={() => onPick(person.id)}
    />
  );
  return (
    <PagedList
      query={usePeopleIFollow()}
      header={<View>{recent.map(row)}</View>}
      render={(person) => !recent.some(({ id }) => id === person.id) && row(person)}
      empty={
        recent.length === 0 && (
          <EmptyState
            icon="account-search-outline"
            title="Nobody to write to yet"
            message="Find collectors in Discover and follow them."
          >
            <Button
              label="Find collectors"
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        )
      }
    />
  );
}

export default function NewMessageScreen({
  params: { userId, ...card },
}: ScreenProps<'NewMessage'>): ReactNode {
  const navigation = useNavigate();
  const opening = useOpenConversation();
  const open = (userId: string): void =>
    opening.mutate(
      { body: { userId } },
      { onSuccess: ({ id }) => navigation.replace('Chat', { id, ...card }) },
    );
  const openGiven = useEffectEvent(open);
  useEffect(() => {
    if (userId) openGiven(userId);
  }, [userId]);

  const wanted = opening.variables?.body.userId ?? userId;
  return (
    <Screen editor title="New message">
      {wanted ? (
        <Loaded
          query={{ data: undefined, error: opening.error, isPaused: false, refetch: () => open(wanted) }}
        >
          {() => null}
        </Loaded>
      ) : (
        <Recipients onPick={open} />
      )}
    </Screen>
  );
}
