import { serverRoutes } from '@vitrine/domain/core/server_info';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { call } from '@/services/api/http';

const REREAD_AFTER_MS = 15_000;

/** How far the server's clock is ahead of this device's. */
const useClockLead = create(() => 0);
let lastAsked = -Infinity;

export async function readServerClock(): Promise<void> {
  const asked = (lastAsked = Date.now());
  const info = await call(serverRoutes.info, {}).catch(() => null);
  if (info) useClockLead.setState(Date.parse(info.now) - (asked + Date.now()) / 2, true);
}

/** The server's clock cannot be behind a moment that it has already told us of. */
export function serverClockReached(moment: string): void {
  useClockLead.setState((lead) => Math.max(lead, Date.parse(moment) - Date.now()), true);
}

/** Counts down by the server's clock, since the device's may be wrong. */
export function useSecondsLeft(until: string): number {
  const lead = useClockLead();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => {
      setNow(Date.now());
      if (Date.now() - lastAsked > REREAD_AFTER_MS) void readServerClock();
    }, 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((Date.parse(until) - now - lead) / 1000));
}
