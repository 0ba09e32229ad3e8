export { ScreenFailed as ErrorBoundary } from '@/features/offline';
export { RootLayout as default } from '@/features/shell/root-layout';
export { Loading as SuspenseFallback } from '@/ui/states';
