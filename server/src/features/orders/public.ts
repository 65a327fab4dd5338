export { ordersArea } from './index.ts';
export { disputeSettled } from './hooks.ts';
export { listOrdersOf } from './repository.ts';
export { hasUnshippedSale } from './service.ts';
export { orderView } from './views.ts';
