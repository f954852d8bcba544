import type { Feature } from '../platform/feature';

export const disputes: Feature = {};
