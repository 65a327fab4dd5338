import type { UserSummary } from '@vitrine/domain/core/accounts';

export function handleOf(person: UserSummary | null): string {
  return person ? `@${person.handle}` : 'a deleted account';
}
