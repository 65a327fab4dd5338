import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { RestrictedPerson } from '@/components/people/restricted_person';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { PagedList } from '@/components/ui/layout/paged_list';
import { Screen } from '@/components/ui/layout/screen';
import { useBlockedUsers, useUnblock } from '@/hooks/people/use_people';

function BlockedRow({ person }: { person: UserSummary }): ReactNode {
  return (
    <RestrictedPerson
      person={person}
      action="Unblock"
      done={`Unblocked ${person.handle}.`}
      lift={useUnblock()}
    />
  );
}

export default function BlockedUsersScreen(): ReactNode {
  return (
    <Screen title="Blocked users">
      <PagedList
        query={useBlockedUsers()}
        render={(person) => <BlockedRow person={person} />}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="To block someone, open the menu on their profile, or on anything of theirs."
          />
        }
      />
    </Screen>
  );
}
