import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from '@/hooks/use_back_button';

export interface LayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Layers open over the nearest host, and get the contexts that it has. */
export const LayerHost: ComponentType<{ children: ReactNode }> = Portal.Host;

/** Covers the screen. It is no native modal, so that a picker or another layer can open at once from it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useBackButton(onClose);
  // A keyboard left open by the screen beneath would cover the layer's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <View aria-label={label} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
