import type { Feature } from '../platform/feature';

export const designs: Feature = {};
