type Step = (by: 1 | -1) => void;

const STEPS: Partial<Record<string, 1 | -1>> = { ArrowLeft: -1, ArrowRight: 1 };
const USES_ARROWS = 'input, textarea, select, [role=grid], [role=slider], [aria-modal]';

const listeners: Step[] = [];

document.addEventListener('keydown', (event) => {
  const [by, step] = [STEPS[event.key], listeners.at(-1)];
  // With Alt or Command, an arrow goes through the browser's history.
  if (!by || !step || event.altKey || event.metaKey || event.shiftKey || event.defaultPrevented) return;
  if ((event.target as Element).closest(USES_ARROWS)) return;
  event.preventDefault();
  if (!event.repeat) step(by);
});

/** The left and right arrows go to the latest to ask for them. */
export function onArrowKeys(step: Step): () => void {
  listeners.push(step);
  return () => void listeners.splice(listeners.indexOf(step), 1);
}
