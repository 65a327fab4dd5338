import { useIndexUpkeep } from '@/hooks/collections/browsing/use_index_upkeep';

export default function IndexKeeper(): null {
  useIndexUpkeep();
  return null;
}
