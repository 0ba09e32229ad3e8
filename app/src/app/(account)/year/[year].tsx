export { YearScreen as default } from '@/features/log/year-screen';
