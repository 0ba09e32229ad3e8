export { SharedOutingScreen as default } from '@/features/outings/sharing/shared-outing-screen';
