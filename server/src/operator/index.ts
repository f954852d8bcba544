import type { Feature } from '../platform/feature';

export const operator: Feature = {};
