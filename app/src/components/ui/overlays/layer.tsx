import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useLayer } from '@/hooks/use_layer';

export interface LayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Layers open over the nearest host, and get the contexts that it has. */
export const LayerHost: ComponentType<{ children: ReactNode }> = PortalProvider;

/** On a phone, what comes after the host is over its layers already. */
export { Fragment as OverLayers } from 'react';

/** Covers the screen. It is no native modal, so that a picker or another layer can open at once from it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useLayer(onClose);
  // A keyboard left open by the screen beneath would cover the layer's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      {/* Two modal views side by side would each hide the other. */}
      <View style={StyleSheet.absoluteFill}>
        <View aria-label={label} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </View>
    </Portal>
  );
}
