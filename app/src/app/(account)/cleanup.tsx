export { CleanupScreen as default } from '@/features/art/cleanups/cleanup-screen';
