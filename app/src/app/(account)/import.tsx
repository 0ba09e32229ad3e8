export { ImportScreen as default } from '@/features/waves/import-screen';
