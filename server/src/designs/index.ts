import type { Feature } from '../platform/feature';

export { quotedBasket } from './basket';

export const designs: Feature = {};
