export { PreviewScreen as default } from '@/features/matches/preview-screen';
