export { SharedPreviewScreen as default } from '@/features/sharing/shared-preview-screen';
