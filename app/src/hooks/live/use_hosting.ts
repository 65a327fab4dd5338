import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { countOf } from '@vitrine/domain/core/wording';
import { liveRoutes, type LiveSession } from '@vitrine/domain/social/live';
import { useCallback, useEffect } from 'react';
import { announce, announceError } from '@/hooks/feedback';
import { useApiMutation } from '@/hooks/use_api';
import { confirm } from '@/hooks/use_confirm';
import { useNavigate } from '@/hooks/use_navigate';
import { useOnAir } from './use_on_air';

interface Hosting {
  onAir: boolean;
  ending: boolean;
  end(): void;
}

const LEAVING = {
  title: 'End your live?',
  message: 'Leaving ends it for everyone.',
  action: 'End live',
  cancel: 'Stay',
};

/** Keeps a host from broadcasting unawares. `own` is undefined for a viewer. */
export function useHosting(id: string, own: LiveSession | undefined): Hosting {
  const navigation = useNavigate();
  const inFront = useIsFocused();
  const { mutate, isPending, isError } = useApiMutation(liveRoutes.end);
  const end = useCallback(() => mutate({ params: { id } }, { onError: announceError }), [mutate, id]);
  // A host who cannot reach the server still leaves, and the live then ends by itself.
  const onAir = own?.status === 'live' && !isError;

  usePreventRemove(onAir, async () => {
    if (await confirm(LEAVING)) end();
  });

  const viewerCount = onAir && !inFront ? own.viewerCount : undefined;
  useEffect(() => {
    if (viewerCount === undefined) return;
    useOnAir.setState({ viewerCount, end, show: () => navigation.popTo('Live', { id }) }, true);
    return () => useOnAir.setState(null, true);
  }, [viewerCount, end, navigation, id]);

  const finalPeak = onAir ? undefined : own?.viewerPeak;
  useEffect(() => {
    if (finalPeak !== undefined)
      announce(`Your live has ended. Its peak was ${countOf(finalPeak, 'viewer')}.`);
  }, [finalPeak]);
  useEffect(() => {
    if (finalPeak !== undefined && inFront) navigation.popTo('Tabs', { screen: 'Profile' });
  }, [finalPeak, inFront, navigation]);

  return { onAir, ending: isPending, end };
}
