import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Names the browser's tab, and its history entry, while this screen is in front. */
export function usePageTitle(title: string): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return;
      document.title = `${title} · Vitrine`;
      return () => void (document.title = 'Vitrine');
    }, [title]),
  );
}
