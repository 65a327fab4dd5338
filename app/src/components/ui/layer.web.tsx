import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import type { LayerProps } from './layer';

export { Fragment as LayerHost } from 'react';

/** On the web, Modal keeps the focus inside and closes on Escape. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
