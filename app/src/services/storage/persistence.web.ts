let asked = false;

/** Otherwise a browser may clear the site's storage when space is short, and Safari does after a week away. */
export function askToKeepStorage(): void {
  // A page that is not served over HTTPS has no `storage`.
  if (!asked) navigator.storage?.persist().catch(() => undefined);
  asked = true;
}
