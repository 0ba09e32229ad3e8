export { GalleryScreen as default } from '@/features/art/gallery-screen';
