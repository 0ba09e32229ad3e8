export { ShareScreen as default } from '@/features/outings/sharing/share-screen';
