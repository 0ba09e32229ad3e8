export { PrintOrdersScreen as default } from '@/features/accounts/profile/print-orders-screen';
