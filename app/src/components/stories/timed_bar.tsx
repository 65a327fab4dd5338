import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/feedback/progress_bar';

const TICK_MS = 100;

interface Props {
  label: string;
  seconds: number;
  paused?: boolean;
  onFull?(): void;
}

/** Fills in `seconds`. */
export function TimedBar({ label, seconds, paused, onFull }: Props): ReactNode {
  const [elapsedMs, setElapsedMs] = useState(0);
  const full = elapsedMs >= seconds * 1000;
  const finish = useEffectEvent(() => onFull?.());
  useEffect(() => {
    if (paused) return;
    if (full) return finish();
    const timer = setInterval(() => setElapsedMs((elapsed) => elapsed + TICK_MS), TICK_MS);
    return () => clearInterval(timer);
  }, [paused, full]);
  return <ProgressBar label={label} done={elapsedMs / (seconds * 1000)} />;
}
