import { lazy, Suspense, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import type { ShareTarget } from '@/hooks/sharing/share_subject';
import type { ColorRole } from '@/theme/theme';

const ShareOptions = lazy(() => import('./share_options'));

export function ShareButton({ target, color }: { target: ShareTarget; color?: ColorRole }): ReactNode {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <IconButton icon="share-variant" label="Share" color={color} onPress={() => setOpen(true)} />
      <Sheet open={open} title="Share" onClose={close}>
        <Suspense fallback={<Skeleton />}>
          <ShareOptions target={target} onDone={close} />
        </Suspense>
      </Sheet>
    </>
  );
}
