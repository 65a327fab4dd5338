import type { ReactNode } from 'react';

export interface PhotoStepsProps {
  /** Without it there is only one photo, and nowhere to step to. */
  onStep?(by: 1 | -1): void;
  children: ReactNode;
}

/** A phone swipes between photos, and needs no more. */
export function PhotoSteps({ children }: PhotoStepsProps): ReactNode {
  return children;
}
