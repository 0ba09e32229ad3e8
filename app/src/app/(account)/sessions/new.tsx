export { NewSessionScreen as default } from '@/features/sessions/new-session-screen';
