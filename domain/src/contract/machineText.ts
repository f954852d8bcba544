import { z } from 'zod';
import { readText } from '../text';
import { through } from './fields';

/** A token or signature, which no person types, so its length is in code units. */
export const machineText = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .transform(through(typed => readText(typed, maxLength)));
