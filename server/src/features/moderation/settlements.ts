import { disputeSettled } from '#features/orders/public.ts';
import { on } from '#platform/hooks.ts';
import { recordAction } from './record_service.ts';
import { suspend } from './suspension_service.ts';

const FOR_A_DEFAULT = {
  about: 'trade',
  reason: 'The other side shipped their parcel, and you did not ship yours.',
};

export const recordSettlements = on(disputeSettled, async (ctx, settlement) => {
  const { moderatorId, orderId, sellerId, outcome } = settlement;
  const entry = { moderatorId, orderId, subjectId: sellerId, targetKind: 'order' } as const;
  await recordAction(ctx, { ...entry, action: outcome });
  if (settlement.suspend && (await suspend(ctx, sellerId, FOR_A_DEFAULT)))
    await recordAction(ctx, { ...entry, action: 'suspend' });
});
