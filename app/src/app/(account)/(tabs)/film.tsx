export { FilmScreen as default } from '@/features/film/film-screen';
