export { SpotScreen as default } from '@/features/spots/spot-screen';
