export { default } from './PlainSurface';
