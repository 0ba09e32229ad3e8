export { DeleteAccountScreen as default } from '@/features/accounts/profile/delete-account-screen';
