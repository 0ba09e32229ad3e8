export { EmailSignIn } from './email-sign-in';
export { ProviderButtons } from './provider-buttons';
export { SignInScreen } from './sign-in-screen';
export { signOut } from './sign-out';
