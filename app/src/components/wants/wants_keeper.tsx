import { useSetsUpkeep } from '@/hooks/checklists/use_sets_upkeep';
import { useAllWants, useWantNews } from '@/hooks/wants/use_wants';

/** Reads sets and wants ahead of a visit, so that they open with no signal. */
export default function WantsKeeper(): null {
  useSetsUpkeep();
  useAllWants();
  useWantNews();
  return null;
}
