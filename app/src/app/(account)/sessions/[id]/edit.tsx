export { EditSessionScreen as default } from '@/features/sessions/edit-session-screen';
