export { FollowingScreen as default } from '@/features/filmers/following-screen';
