export { CutterScreen as default } from '@/features/uploads';
