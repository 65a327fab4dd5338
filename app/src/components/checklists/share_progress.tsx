import { isComplete, progressText, type Checklist } from '@vitrine/domain/checklists/checklists';
import { trackingRoutes } from '@vitrine/domain/checklists/routes';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/button';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import { ListRow } from '@/components/ui/layout/list_row';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/accounts/use_session';
import { copyLines } from '@/hooks/checklists/list_actions';
import { useShareChecklist } from '@/hooks/checklists/use_share_checklist';
import { useApiQuery } from '@/hooks/use_api';

const ShareOptions = lazy(() => import('@/components/sharing/share_options'));

/** A link or a picture shows what any visitor may see, which can be less than the collector has. */
function PublicProgress({ list, onDone }: { list: Checklist; onDone(): void }): ReactNode {
  const user = useMe();
  const [showsCode, setShowsCode] = useState(false);
  const share = useShareChecklist(list);
  const seen = useApiQuery(
    trackingRoutes.shown,
    { params: { id: user.id }, query: { as: 'visitor' } },
    { staleTime: 0 },
  );
  if (!list.shared)
    return (
      <>
        <Text color="muted">A link or a picture needs a checklist that others can see.</Text>
        {list.maker?.id === user.id && <Button needsNetwork label="Share the checklist" onPress={share} />}
      </>
    );
  return (
    <Loaded query={seen}>
      {({ checklists }) => {
        const shown = checklists.find(({ id }) => id === list.id);
        return (
          <>
            {shown?.owned !== list.owned && (
              <Text color="muted">
                Others see {progressText(shown ?? { ...list, owned: 0 })}: only the items in your Public
                collections count.
              </Text>
            )}
            {shown && (
              <Suspense fallback={<Skeleton />}>
                <ShareOptions
                  target={{ user, set: list }}
                  showsCode={showsCode}
                  onShowCode={() => setShowsCode(true)}
                  onDone={onDone}
                />
              </Suspense>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export function ShareProgress({ list, asButton }: { list: Checklist; asButton?: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  if (!list.tracked) return null;
  function copy(): void {
    close();
    copyLines([`${isComplete(list) ? 'I finished ' : ''}${list.name}: ${progressText(list)}`]);
  }
  return (
    <>
      {asButton ? (
        <Button
          variant="secondary"
          icon="share-variant"
          label="Share the news"
          onPress={() => setOpen(true)}
        />
      ) : (
        <IconButton icon="share-variant" label="Share" onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} title="Share your progress" onClose={close}>
        <PublicProgress list={list} onDone={close} />
        <ListRow icon="content-copy" label="Copy as text" onPress={copy} />
      </Sheet>
    </>
  );
}
