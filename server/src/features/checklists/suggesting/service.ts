import type { EntrySuggestion } from '@vitrine/domain/checklists/checklists';
import type { EntryLookup } from '@vitrine/domain/checklists/routes';
import { factsOfEntry } from '@vitrine/domain/checklists/sought';
import { nameKey, numberKey, setKey } from '@vitrine/domain/collections/identity_keys';
import type { Context } from '#platform/context.ts';
import { findTrustedEntries } from './repository.ts';

export async function suggestEntries(
  ctx: Context,
  viewerId: string,
  { category, set, number, q }: EntryLookup,
): Promise<EntrySuggestion[]> {
  const keys = { category, set: setKey(set), number: numberKey(number), name: nameKey(q) };
  if (!(keys.set && keys.number) && keys.name.length < 2) return [];
  return (await findTrustedEntries(ctx.db, viewerId, keys)).map((entry) => factsOfEntry(entry.set, entry));
}
