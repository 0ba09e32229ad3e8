export { SignInMethodsScreen as default } from '@/features/auth/sign-in-methods-screen';
