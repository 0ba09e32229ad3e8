export { EmailSignIn } from './email-sign-in';
export { SignInScreen } from './sign-in-screen';
export { signOut } from './sign-out';
