import { useState, type ReactNode } from 'react';
import { BarcodeButton } from '@/components/scans/barcode_button';
import { OwnAnswer } from '@/components/scans/own_answer';
import { PhotoButtons } from '@/components/scans/photo_buttons';
import { EmptyState } from '@/components/ui/empty_state';
import { Loaded } from '@/components/ui/loaded';
import { Screen, Scroll } from '@/components/ui/screen';
import { useMatches, type Sighting } from '@/hooks/scans/use_matches';

export default function OwnCheckScreen(): ReactNode {
  const [sighting, setSighting] = useState<Sighting | null>(null);
  const matches = useMatches(sighting);
  return (
    <Screen
      title="Do I own this?"
      actions={<BarcodeButton onCode={(barcode) => setSighting({ barcode })} />}
      footer={<PhotoButtons onPhoto={(photo) => setSighting({ photo })} />}
    >
      <Scroll>
        {sighting ? (
          <Loaded query={matches} skeleton="page">
            {(answer) => (
              <OwnAnswer answer={answer} photoUrl={'photo' in sighting ? sighting.photo.uri : undefined} />
            )}
          </Loaded>
        ) : (
          <EmptyState
            icon="image-search-outline"
            title="Check before you buy"
            message="Photograph the front of one piece, or scan its barcode. It is compared with your own items, and the photo is not kept."
          />
        )}
      </Scroll>
    </Screen>
  );
}
