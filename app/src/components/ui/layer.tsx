import { useEffect, type ComponentType, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export interface LayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Layers open over the nearest host, and get the contexts that it has. */
export const LayerHost: ComponentType<{ children: ReactNode }> = Portal.Host;

/** Covers the screen. It is no native modal, so that a picker or another layer can open at once from it. */
export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
  return (
    <Portal>
      <View aria-label={label} aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
