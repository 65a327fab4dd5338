import { useCopyUpkeep } from '@/hooks/collections/browsing/use_copy_upkeep';

export default function CopyKeeper(): null {
  useCopyUpkeep();
  return null;
}
