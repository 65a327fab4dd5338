import { startTransition, useEffect, useState } from 'react';

/** Counts up to `total` by one step a render, so that many costly things never appear in one long task. */
export function useGrowingCount(total: number, step: number): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < total) startTransition(() => setCount(count + step));
  }, [count, total, step]);
  return Math.min(count, total);
}
