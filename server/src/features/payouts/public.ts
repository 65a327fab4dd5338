export { payoutsArea } from './index.ts';
export { sellerPayable } from './hooks.ts';
export { findAccount } from './repository.ts';
export {
  ensureAccount,
  explainProcessorError,
  payoutStatus,
  PROCESSOR_CALLS,
  requireChargeable,
  requirePayouts,
  rereadAccount,
} from './service.ts';
export { serveWebhook, webhookPath } from './webhook.ts';
