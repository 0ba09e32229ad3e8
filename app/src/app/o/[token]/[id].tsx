export { SharedPreviewScreen as default } from '@/features/outings/sharing/shared-preview-screen';
