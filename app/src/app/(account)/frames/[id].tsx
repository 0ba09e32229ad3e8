export { FrameScreen as default } from '@/features/studio/gallery/frame-screen';
