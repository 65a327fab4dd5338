import { useState, type ReactNode } from 'react';
import { BarcodeButton } from '@/components/scans/barcode_button';
import { OwnAnswer } from '@/components/scans/own_answer';
import { OwnSearch } from '@/components/scans/own_search';
import { PhotoButtons } from '@/components/scans/photo_buttons';
import { PhotoInHand } from '@/components/scans/photo_in_hand';
import { Loaded } from '@/components/ui/feedback/loaded';
import { Screen, Scroll } from '@/components/ui/layout/screen';
import { Tips, type Tip } from '@/components/ui/feedback/tips';
import { useMatches, type Sighting } from '@/hooks/scans/use_matches';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnline } from '@/hooks/use_online';

const TIPS: Tip[] = [
  {
    icon: 'camera-outline',
    title: 'Photograph the front',
    text: 'One piece at a time, close up and without glare.',
  },
  {
    icon: 'barcode-scan',
    title: 'Or read its barcode',
    text: 'Use the button at the top, for comics and boxes.',
  },
  {
    icon: 'lock-outline',
    title: 'Only your own items are searched',
    text: 'You see how many you have, and where. The photo is not kept.',
  },
];

export default function OwnCheckScreen(): ReactNode {
  const [sighting, setSighting] = useState<Sighting | null>(null);
  const matches = useMatches(sighting);
  const photoUrl = sighting && 'photo' in sighting ? sighting.photo.uri : undefined;
  const searching = photoUrl && matches.isLoading;
  const online = useOnline();
  const { push } = useNavigate();
  const search = (q: string): void => push('MyItems', { q });
  return (
    <Screen
      title="Do I own this?"
      actions={<BarcodeButton onCode={(barcode) => (online ? setSighting({ barcode }) : search(barcode))} />}
      footer={<PhotoButtons onPhoto={(photo) => setSighting({ photo })} />}
    >
      <Scroll>
        {!sighting && online && <Tips title="Check before you buy" tips={TIPS} />}
        {searching ? (
          <PhotoInHand url={photoUrl} busyWith="Searching your collections" />
        ) : (
          sighting && (
            <Loaded query={matches} skeleton="page">
              {(answer) => <OwnAnswer answer={answer} photoUrl={photoUrl} />}
            </Loaded>
          )
        )}
        {!searching && <OwnSearch onSearch={search} />}
      </Scroll>
    </Screen>
  );
}
