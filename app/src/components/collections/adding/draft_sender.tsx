import { useQueryClient } from '@tanstack/react-query';
import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useClearedOnSignOut } from '@/hooks/accounts/use_sign_out';
import {
  allDrafts,
  clearDrafts,
  holdsWork,
  openDrafts,
  openInEditor,
  useDrafts,
} from '@/hooks/collections/adding/drafts';
import { runQueue, useQueue } from '@/hooks/collections/adding/queue';
import { showSavedItem } from '@/hooks/collections/cached_items';
import { useCollectionsOf } from '@/hooks/collections/use_collections';
import { announce } from '@/hooks/feedback';
import { useRefresh } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useNavigate } from '@/hooks/use_navigate';
import { useServerInfo } from '@/hooks/use_server_info';

/** Keeps the account's drafts open and its queue running, whichever screen is in front. */
export default function DraftSender(): ReactNode {
  const userId = useMe().id;
  const client = useQueryClient();
  useEffect(() => runQueue((item) => showSavedItem(client, item)), [client]);
  // Read before they are needed, so that a device that has only shown Home can still add items offline.
  useCollectionsOf(userId);
  useServerInfo();
  useEffect(() => openDrafts(userId), [userId]);

  // One refresh serves a whole run of items.
  const sent = useDebounced(useQueue((queue) => queue.sent));
  const refresh = useRefresh();
  const showSent = useEffectEvent(() => void refresh('collections', 'scans'));
  useEffect(() => (sent > 0 ? showSent() : undefined), [sent]);

  const { navigate } = useNavigate();
  useEffect(
    () =>
      useDrafts.subscribe(({ drafts }, before) => {
        // An editor that is still open shows the refusal itself.
        const refused = drafts.find(
          ({ id, problem }) =>
            problem && !openInEditor.has(id) && before.drafts.some((was) => was.id === id && was.write),
        );
        if (!refused) return;
        const fix = { label: 'Fix', onPress: () => navigate('ItemEditor', { draft: refused.id }) };
        const what = refused.original
          ? `Your changes to “${refused.original.values.title}” were not saved.`
          : `“${refused.values.title || 'An item'}” was not added.`;
        announce(`${what} ${refused.problem}`, fix);
      }),
    [navigate],
  );

  useClearedOnSignOut({
    describeUnsent() {
      const unsent = allDrafts().filter(holdsWork).length;
      return unsent > 0 ? countOf(unsent, 'unsent item') : null;
    },
    clear: clearDrafts,
  });
  return null;
}
