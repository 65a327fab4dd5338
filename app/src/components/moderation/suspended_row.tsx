import type { UserSummary } from '@vitrine/domain/core/accounts';
import type { ReactNode } from 'react';
import { RestrictedPerson } from '@/components/people/restricted_person';
import { useLiftSuspension } from '@/hooks/moderation/use_moderation';

export function SuspendedRow({ person }: { person: UserSummary }): ReactNode {
  return (
    <RestrictedPerson
      person={person}
      action="Lift"
      done={`${person.handle} is back.`}
      lift={useLiftSuspension()}
    />
  );
}
