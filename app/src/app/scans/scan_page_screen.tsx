import { countOf } from '@vitrine/domain/core/wording';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { CollectionSelect } from '@/components/collections/collection_select';
import { CutEditor } from '@/components/scans/cut_editor';
import { PhotoButtons } from '@/components/scans/photo_buttons';
import { PhotoInHand } from '@/components/scans/photo_in_hand';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty_state';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Tips, type Tip } from '@/components/ui/feedback/tips';
import { runStore } from '@/hooks/scans/scan_run';
import { useHandOverCuts } from '@/hooks/scans/use_hand_over_cuts';
import { usePageScan } from '@/hooks/scans/use_page_scan';
import { useNavigate } from '@/hooks/use_navigate';
import type { LocalPhoto } from '@/types/local_file';
import type { ScreenProps } from '@/types/screen_params';
import { isRefusal, messageOf } from '@/utils/request_error';

const PAGES_AT_ONCE = 50;

const TIPS: Tip[] = [
  {
    icon: 'view-grid-outline',
    title: 'Lay them flat',
    text: 'A binder page, or cards and comics on a plain table. You can choose several photos.',
  },
  { icon: 'flash-off', title: 'Shoot from above', text: 'Keep the flash off, and every corner in view.' },
  {
    icon: 'content-cut',
    title: 'Each is cut out and named',
    text: 'From its print, your items and your checklists. You check them before they are added.',
  },
];

function WaitingPieces({ collectionId }: { collectionId: string }): ReactNode {
  const navigation = useNavigate();
  const { length } = useStore(runStore(collectionId)).pieces;
  return (
    length > 0 && (
      <Button
        variant="secondary"
        label={`Check ${countOf(length, 'scanned piece')}`}
        onPress={() => navigation.popTo('CheckPieces', { collectionId })}
      />
    )
  );
}

export default function ScanPageScreen({ params }: ScreenProps<'ScanPage'>): ReactNode {
  const [collectionId, setCollectionId] = useState(params.collectionId);
  const { scan, sent } = usePageScan();
  const handOver = useHandOverCuts(params.target);
  const [waiting, setWaiting] = useState<LocalPhoto[]>([]);

  function scanFirstOf([photo, ...rest]: LocalPhoto[]): void {
    setWaiting(rest);
    if (photo) scan.mutate(photo);
  }

  if (scan.data && collectionId) {
    return (
      <CutEditor
        page={scan.data}
        onRetake={scan.reset}
        onDone={(cuts) =>
          handOver(collectionId, { ...scan.data, cuts }, waiting.length === 0).then(() =>
            scanFirstOf(waiting),
          )
        }
      />
    );
  }
  return (
    <Screen
      editor
      title="Scan a page"
      footer={
        <PhotoButtons
          disabled={scan.isPending || !collectionId}
          most={PAGES_AT_ONCE}
          onPhoto={(photo, further) => scanFirstOf([photo, ...further, ...waiting])}
        />
      }
    >
      <Scroll>
        {!params.collectionId && <CollectionSelect value={collectionId} onChange={setCollectionId} />}
        {scan.isIdle && collectionId && params.target !== 'needs_photo' && (
          <WaitingPieces collectionId={collectionId} />
        )}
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
        {waiting.length > 0 && (
          <Button
            needsNetwork
            variant="secondary"
            label={`Skip to the next page (${waiting.length} left)`}
            disabled={scan.isPending}
            onPress={() => scanFirstOf(waiting)}
          />
        )}
      </Scroll>
    </Screen>
  );
}
