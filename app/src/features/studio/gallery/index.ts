export { Gallery } from './gallery-screen';
