import { countOf } from '@vitrine/domain/core/wording';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useMe } from '@/hooks/accounts/use_session';
import { useClearedOnSignOut } from '@/hooks/accounts/use_sign_out';
import { allDrafts, clearDrafts, holdsWork, openDrafts, useDrafts } from '@/hooks/collections/adding/drafts';
import { runQueue, useQueue } from '@/hooks/collections/adding/queue';
import { announce } from '@/hooks/feedback';
import { useRefresh } from '@/hooks/use_api';
import { useDebounced } from '@/hooks/use_debounced';
import { useNavigate } from '@/hooks/use_navigate';

/** Keeps the account's drafts open and its queue running, whichever screen is in front. */
export default function DraftSender(): ReactNode {
  const userId = useMe().id;
  useEffect(runQueue, []);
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
        // An existing item's editor is still open, and shows the refusal itself.
        const refused = drafts.find(
          ({ id, problem, original }) =>
            problem && !original && before.drafts.some((was) => was.id === id && was.write),
        );
        if (!refused) return;
        const fix = { label: 'Fix', onPress: () => navigate('ItemEditor', { draft: refused.id }) };
        announce(`“${refused.values.title || 'An item'}” was not added. ${refused.problem}`, fix);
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
