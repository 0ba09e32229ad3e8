export { SessionScreen as default } from '@/features/log/session/session-screen';
