export { OutingScreen as default } from '@/features/outings/outing-screen';
