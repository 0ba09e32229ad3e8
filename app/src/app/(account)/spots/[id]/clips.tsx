export { SpotClipsScreen as default } from '@/features/matches/spot-clips-screen';
