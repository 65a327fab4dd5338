export { offersArea } from './index.ts';
export { offerSent } from './hooks.ts';
export { readOffers } from './reading.ts';
