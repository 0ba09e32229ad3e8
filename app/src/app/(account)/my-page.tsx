export { OwnPageScreen as default } from '@/features/filmers/own/own-page-screen';
