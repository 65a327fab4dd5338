import { defineHook } from '#platform/hooks.ts';

export const disputeSettled = defineHook<{
  moderatorId: string;
  orderId: string;
  sellerId: string;
  outcome: 'refund' | 'release';
  suspend: boolean;
}>('disputeSettled');
