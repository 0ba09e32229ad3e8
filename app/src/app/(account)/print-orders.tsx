export { PrintOrdersScreen as default } from '@/features/profile/print-orders-screen';
