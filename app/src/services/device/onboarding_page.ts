import { openBrowserAsync } from 'expo-web-browser';
import { absoluteUrl } from '@/services/api/http';

export const ONBOARDING_RETURNS_TO: 'web' | 'phone' = 'phone';

/** Stripe does not support webviews, so its page opens in the in-app browser. The test page's address is returned, for one. */
export async function openOnboarding(url: string, isTest: boolean): Promise<string | null> {
  if (isTest) return absoluteUrl(new URL(url).pathname);
  await openBrowserAsync(url);
  return null;
}
