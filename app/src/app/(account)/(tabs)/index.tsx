export { HomeScreen as default } from '@/features/sessions/home-screen';
