import { defineHook } from '#platform/hooks.ts';

/** The processor can pay this seller. Run on every reading, not only on a change. */
export const sellerPayable = defineHook<{ userId: string }>('sellerPayable');
