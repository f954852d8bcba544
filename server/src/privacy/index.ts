import type { Feature } from '../platform/feature';

export const privacy: Feature = {};
