import type { Feature } from '../platform/feature';
import { drawingRoutes } from './pictures';

export { pictureOf } from './pictures';
export { loadStarterCatalogue } from './starter';
export type { ProductRow } from './tables';

export const catalogue: Feature = { routes: drawingRoutes };
