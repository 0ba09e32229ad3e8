export { ClipsScreen as default } from '@/features/finding/clips-screen';
