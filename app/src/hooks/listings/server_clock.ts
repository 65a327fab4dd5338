import { serverRoutes } from '@vitrine/domain/server_info';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { call } from '@/services/http';

const REREAD_AFTER_MS = 5000;

/** How far the server's clock is ahead of this device's. */
const useClockLead = create(() => 0);
let lastAsked = -Infinity;

export async function readServerClock(): Promise<void> {
  const asked = (lastAsked = Date.now());
  const info = await call(serverRoutes.info, {}).catch(() => null);
  if (info) useClockLead.setState(Date.parse(info.now) - (asked + Date.now()) / 2, true);
}

/** Counts down by the server's clock, since the device's may be wrong. */
export function useSecondsLeft(until: string): number {
  const lead = useClockLead();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (Date.now() - lastAsked > REREAD_AFTER_MS) void readServerClock();
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  return Math.max(0, Math.ceil((Date.parse(until) - now - lead) / 1000));
}
