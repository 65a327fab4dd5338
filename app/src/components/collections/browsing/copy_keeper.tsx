import { useMe } from '@/hooks/accounts/use_session';
import { useCopyUpkeep } from '@/hooks/collections/browsing/use_copy_upkeep';
import { usePerson } from '@/hooks/people/use_people';

export default function CopyKeeper(): null {
  useCopyUpkeep();
  // The Profile tab is the way to one's items, so it must open offline although it was never visited.
  usePerson(useMe().id);
  return null;
}
