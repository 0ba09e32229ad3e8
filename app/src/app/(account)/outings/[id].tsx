export { OwnOutingScreen as default } from '@/features/film/own-outing-screen';
