import * as Linking from 'expo-linking';
import { serverAddress } from '@/services/api/server_address';

export const LINK_PREFIXES = [Linking.createURL('/'), 'vitrine://', `${serverAddress}/app`, serverAddress];

/** Stripe's sheet and the development client come back through the app's scheme too. */
export function isScreenLink(url: string): boolean {
  return !/^[^:]+:\/+(stripe-redirect|safepay|expo-development-client)\b/.test(url);
}

let unopened = Linking.getLinkingURL();
Linking.addEventListener('url', ({ url }) => (unopened = url));

/** The latest link, not the launch's: one opened during sign-up is followed when sign-up ends. */
export function takeLink(): string | null {
  const url = unopened;
  unopened = null;
  return url;
}

/** A link heard here counts as opened, so the next person to sign in does not land on it. */
export function hearLinks(open: (url: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    unopened = null;
    open(url);
  });
  return () => subscription.remove();
}
