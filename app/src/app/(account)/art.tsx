export { ArtScreen as default } from '@/features/art/art-screen';
