/** Lets the screen respond between two stretches of long work. */
export const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));
