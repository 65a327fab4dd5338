import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { confirmDiscard } from '@/hooks/use_confirm';
import { SheetGuard } from '@/hooks/use_sheet_guard';
import { createStyles } from '@/theme/use_theme';
import { Layer } from './layer';

// The animation libraries behind a sheet are large, so the first screen does not wait for them.
const SheetPanel = lazy(() => import('./sheet_panel'));

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Buttons that stay in view while long content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function OpenSheet({ onClose, ...panel }: SheetProps): ReactNode {
  const styles = useStyles();
  const [unsaved, setUnsaved] = useState(false);
  const close = async (): Promise<void> => {
    if (!unsaved || (await confirmDiscard())) onClose();
  };
  return (
    <Layer label={panel.title} onClose={close}>
      <Suspense
        fallback={<Pressable accessible={false} tabIndex={-1} onPress={close} style={styles.scrim} />}
      >
        <SheetGuard value={setUnsaved}>
          <SheetPanel {...panel} swipeable={!unsaved} onClose={close} />
        </SheetGuard>
      </Suspense>
    </Layer>
  );
}

/** A bottom sheet as tall as its content, which scrolls when it is taller than the screen. */
export function Sheet({ open, ...sheet }: SheetProps & { open: boolean }): ReactNode {
  return open && <OpenSheet {...sheet} />;
}

const useStyles = createStyles((colors) => ({ scrim: { flex: 1, backgroundColor: colors.scrim } }));
