import { isOnPath } from '../../src/adapters/programs.ts';

/** Outside CI, tests that need an absent program are skipped. */
export const lacks = (program) => !isOnPath(program) && !process.env.CI;
