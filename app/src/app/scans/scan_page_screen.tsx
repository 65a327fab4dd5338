import { useState, type ReactNode } from 'react';
import { CollectionSelect } from '@/components/collections/collection_select';
import { CutEditor } from '@/components/scans/cut_editor';
import { PhotoButtons } from '@/components/scans/photo_buttons';
import { PhotoInHand } from '@/components/scans/photo_in_hand';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Tips, type Tip } from '@/components/ui/feedback/tips';
import { useHandOverCuts } from '@/hooks/scans/use_hand_over_cuts';
import { usePageScan } from '@/hooks/scans/use_page_scan';
import type { ScreenProps } from '@/types/screen_params';
import { isRefusal, messageOf } from '@/utils/request_error';

const TIPS: Tip[] = [
  {
    icon: 'view-grid-outline',
    title: 'Lay them flat',
    text: 'A binder page, or cards and comics on a plain table.',
  },
  { icon: 'flash-off', title: 'Shoot from above', text: 'Keep the flash off, and every corner in view.' },
  {
    icon: 'content-cut',
    title: 'Each is cut out',
    text: 'Straightened and in reading order. You can adjust any cut.',
  },
];

export default function ScanPageScreen({ params }: ScreenProps<'ScanPage'>): ReactNode {
  const [collectionId, setCollectionId] = useState(params.collectionId);
  const { scan, sent } = usePageScan();
  const handOver = useHandOverCuts(params.target);
  if (scan.data && collectionId) {
    return (
      <CutEditor page={scan.data} onRetake={scan.reset} onDone={(urls) => handOver(collectionId, urls)} />
    );
  }
  return (
    <Screen
      editor
      title="Scan a page"
      footer={<PhotoButtons disabled={scan.isPending || !collectionId} onPhoto={scan.mutate} />}
    >
      <Scroll>
        {!params.collectionId && <CollectionSelect value={collectionId} onChange={setCollectionId} />}
        {scan.isIdle && <Tips title="One photo, many items" tips={TIPS} />}
        {scan.isPending && (
          <>
            <PhotoInHand
              url={scan.variables.uri}
              busyWith={sent < 1 ? 'Sending the page' : 'Cutting the page'}
            />
            {sent < 1 && <ProgressBar label="Sending the page" done={sent} />}
          </>
        )}
        {scan.isError && (
          <EmptyState
            icon="alert-circle-outline"
            title="The page was not scanned"
            message={messageOf(scan.error)}
          >
            {!isRefusal(scan.error) && (
              <Button
                needsNetwork
                variant="secondary"
                icon="refresh"
                label="Retry"
                onPress={() => scan.mutate(scan.variables)}
              />
            )}
          </EmptyState>
        )}
      </Scroll>
    </Screen>
  );
}
