export { CheckoutScreen as default } from '@/features/purchases/checkout-screen';
