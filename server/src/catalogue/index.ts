import type { Feature } from '../platform/feature';
import { pictureRoutes } from './pictures';

export { pictureOf } from './pictures';
export { loadStarterCatalogue } from './starter';
export type { ProductRow } from './tables';

export const catalogue: Feature = { routes: pictureRoutes };
