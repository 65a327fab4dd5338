import { screen, type AppArea } from '@/app/navigation/screen_entry';

declare module '@/types/screen_params' {
  interface ScreenParams {
    Order: { id: string };
    Checkout: { listingId: string };
    OrderCheckout: { id: string };
  }
}

export const ordersArea: AppArea = {
  screens: [
    screen('Order', 'orders/:id', () => import('./order_screen')),
    screen('Checkout', 'checkout/:listingId', () => import('./checkout_screen')),
    screen('OrderCheckout', 'orders/:id/checkout', () => import('./order_checkout_screen')),
  ],
};
