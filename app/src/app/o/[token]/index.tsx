export { SharedOutingScreen as default } from '@/features/sharing/shared-outing-screen';
