export { HandleScreen as default } from '@/features/shell/handle-screen';
