import { payoutRoutes } from '@vitrine/domain/market/payouts';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export default function OnboardingWebview({ url, onDone }: { url: string; onDone(): void }): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      onNavigationStateChange={(page) => page.url.endsWith(payoutRoutes.returned.path) && onDone()}
    />
  );
}
