/** Latest first. */
const listeners: (() => boolean)[] = [];

// A step that is cancelled here never reaches React Navigation, so its history stays true.
window.navigation?.addEventListener('navigate', (event) => {
  if (event.navigationType !== 'traverse' || !event.userInitiated) return;
  if (listeners.some((take) => take())) event.preventDefault();
});

/** The browser's Back. A browser lets no page hold back a step that leaves the site, or a second one in a row. */
export function onBackButton(take: () => boolean): () => void {
  listeners.unshift(take);
  return () => void listeners.splice(listeners.indexOf(take), 1);
}
