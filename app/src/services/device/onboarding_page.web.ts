export const ONBOARDING_RETURNS_TO: 'web' | 'phone' = 'web';

/** In this tab, which no pop-up blocker stops. Onboarding ends back on the Payouts screen. */
export async function openOnboarding(url: string, isTest: boolean): Promise<string | null> {
  window.location.assign(isTest ? new URL(url).pathname : url);
  return null;
}
