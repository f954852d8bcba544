import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isoOf } from './time';

test('isoOf agrees with toISOString, and refuses what it refuses', () => {
  fc.assert(
    fc.property(fc.date({ noInvalidDate: true }), date => {
      const iso = date.toISOString();
      expect([date, date.getTime(), iso].map(isoOf)).toEqual([iso, iso, iso]);
    }),
    { seed: 1, numRuns: 3000 },
  );
  expect(() => isoOf('soon')).toThrow(RangeError);
  expect(() => isoOf(Infinity)).toThrow(RangeError);
});
