/** Two taps are one double tap when they are this close in time, and in points. */
export const DOUBLE_TAP = { ms: 400, reach: 20 } as const;
