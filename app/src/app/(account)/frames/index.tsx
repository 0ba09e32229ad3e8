export { GalleryScreen as default } from '@/features/studio/gallery/gallery-screen';
