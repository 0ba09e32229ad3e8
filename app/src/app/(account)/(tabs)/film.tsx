export { FilmScreen as default } from '@/features/clips/film-screen';
