import { lazy, Suspense, useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/controls/icon_button';
import { Sheet } from '@/components/ui/overlays/sheet';
import { Skeleton } from '@/components/ui/feedback/skeleton';
import type { ShareTarget } from '@/hooks/sharing/share_subject';
import type { ColorRole } from '@/theme/theme';

const ShareOptions = lazy(() => import('./share_options'));

export function ShareButton({ target, color }: { target: ShareTarget; color?: ColorRole }): ReactNode {
  const [shown, setShown] = useState<'options' | 'code'>();
  const close = (): void => setShown(undefined);
  return (
    <>
      <IconButton icon="share-variant" label="Share" color={color} onPress={() => setShown('options')} />
      {/* The code gets a sheet of its own, or it would open scrolled as far as the options were. */}
      <Sheet key={shown} open={shown !== undefined} title="Share" onClose={close}>
        <Suspense fallback={<Skeleton />}>
          <ShareOptions
            target={target}
            showsCode={shown === 'code'}
            onShowCode={() => setShown('code')}
            onDone={close}
          />
        </Suspense>
      </Sheet>
    </>
  );
}
