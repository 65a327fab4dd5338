import { lazy, Suspense, type ReactNode } from 'react';
import { Layer } from './layer';

// The animation libraries behind a sheet are large, so the first screen does not wait for them.
const SheetPanel = lazy(() => import('./sheet_panel'));

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it is taller than the screen. */
export function Sheet({ open, ...panel }: SheetProps & { open: boolean }): ReactNode {
  if (!open) return null;
  return (
    <Layer label={panel.title} onClose={panel.onClose}>
      <Suspense>
        <SheetPanel {...panel} />
      </Suspense>
    </Layer>
  );
}
