import { widens, type Collection } from '@vitrine/domain/collections';
import { confirm } from '@/hooks/use_confirm';

type Audience = Pick<Collection, 'id' | 'visibility'>;

/** Asks first if new people would see the items, and resolves to whether to go ahead. */
export async function confirmWidening(from: Audience, to: Audience, count: number): Promise<boolean> {
  const anotherLink = from.visibility === 'link' && to.visibility === 'link' && from.id !== to.id;
  if (count === 0 || !(anotherLink || widens(from.visibility, to.visibility))) return true;
  const items = count === 1 ? '1 item' : `${count.toLocaleString('en-US')} items`;
  const audience = to.visibility === 'community' ? 'Everyone' : 'Anyone with the link';
  return confirm({
    title: `Show ${items} to more people?`,
    message: `${audience} will be able to see ${items}. Your private details stay private.`,
    action: 'Show them',
  });
}
