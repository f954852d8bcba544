import type { Feature } from '../platform/feature';

export const reminders: Feature = {};
