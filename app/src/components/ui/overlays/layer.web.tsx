import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { Modal } from 'react-native';
import { useLayer } from '@/hooks/use_layer';
import type { LayerProps } from './layer';

export { Fragment as LayerHost } from 'react';

/** Just over the 9999 of react-native-web's Modal. */
const OVER_MODALS = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;

export function OverLayers({ children }: { children: ReactNode }): ReactNode {
  return createPortal(<div style={OVER_MODALS}>{children}</div>, document.body);
}

/** On the web, Modal keeps the focus inside and closes on Escape. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useLayer(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
