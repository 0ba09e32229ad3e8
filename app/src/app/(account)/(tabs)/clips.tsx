export { ClipsScreen as default } from '@/features/matches/clips-screen';
