export { ProviderReturnScreen as default } from '@/features/auth/provider-return-screen';
