import { collectionRoutes } from '@vitrine/domain/collections/collections';
import { blockingRoutes } from '@vitrine/domain/social/blocking';
import { Platform } from 'react-native';
import { confirm } from '@/hooks/use_confirm';
import { call } from '@/services/api/http';

/** Lets public pages know who is signed in here. If it fails, they take this browser for anyone's. */
export function introduceBrowser(): void {
  if (Platform.OS === 'web') void call(blockingRoutes.rememberViewer, {}).catch(() => undefined);
}

async function offerNewLinks(collections: { id: string; name: string }[]): Promise<void> {
  const links = collections.length === 1 ? 'link' : 'links';
  const names = collections.map(({ name }) => `“${name}”`).join(', ');
  const agreed = await confirm({
    title: `Renew the ${links} too?`,
    message: `They have the ${links} to ${names}, and could still get in by signing out. If you renew, your other followers there will need the new ${links}.`,
    action: 'Renew',
    cancel: `Keep the ${links}`,
  });
  if (agreed) for (const { id } of collections) await call(collectionRoutes.renewLink, { params: { id } });
}

/** Says what a block does and cannot do, and resolves to whether to go ahead. */
export async function prepareToBlock(id: string): Promise<boolean> {
  const agreed = await confirm({
    title: 'Block this collector?',
    message: [
      "You will not see each other's things or be able to write. Follows between you end, and your likes, votes and comments on each other's things are hidden.",
      'Your public pages and links need no account, so they can still open those when signed out.',
      'You can undo a block in Settings.',
    ].join('\n\n'),
    action: 'Block',
    danger: true,
  });
  if (!agreed) return false;
  // The block ends their follows, and with them the record of which links they had.
  const { collections } = await call(blockingRoutes.linksFollowed, { params: { id } });
  if (collections.length > 0) await offerNewLinks(collections);
  return true;
}
