import type { ServerEvent } from '@vitrine/domain/core/event';
import { useEffect, useEffectEvent } from 'react';
import type { z } from 'zod';
import { listen } from '@/services/api/socket';

export function useServerEvent<Event extends ServerEvent>(
  event: Event,
  hear: (payload: z.output<Event['payload']>) => void,
): void {
  const onPayload = useEffectEvent(hear);
  useEffect(() => listen(event, (payload) => onPayload(payload)), [event]);
}
