import { useState, type ReactNode } from 'react';
import { CollectionSelect } from '@/components/collections/collection_select';
import { CutEditor } from '@/components/scans/cut_editor';
import { PhotoButtons } from '@/components/scans/photo_buttons';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Screen, Scroll } from '@/components/ui/screen';
import { useHandOverCuts } from '@/hooks/scans/use_hand_over_cuts';
import { usePageScan } from '@/hooks/scans/use_page_scan';
import type { ScreenProps } from '@/types/screen_params';
import { isRefusal, messageOf } from '@/utils/request_error';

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
        {scan.isIdle && (
          <EmptyState
            icon="view-grid-plus-outline"
            title="One photo, many items"
            message="Photograph a binder page, or cards and comics on a plain table. Hold the phone above them, with the flash off and every corner in view."
          />
        )}
        {scan.isPending && (
          <>
            <EmptyState
              icon="content-cut"
              title={sent < 1 ? 'Sending the page' : 'Cutting the page'}
              message="This takes a moment."
            />
            <ProgressBar label="Sending the page" done={sent} />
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
