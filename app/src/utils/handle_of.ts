import type { UserSummary } from '@vitrine/domain/accounts';

export function handleOf(person: UserSummary | null): string {
  return person ? `@${person.handle}` : 'a deleted account';
}
