export { ordersArea } from './index.ts';
export { createOrder } from './creating.ts';
export { dropUnpaidDeal, hasUnshippedSale } from './departures.ts';
export { disputeSettled } from './hooks.ts';
export { listOrdersOf } from './view_repository.ts';
export { orderView } from './views.ts';
