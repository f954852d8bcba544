import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blurPin, bySoonestThenBestRated, cityAt, distanceKm, servesDestination } from '.';

const yaba = { lat: 6.5095, lng: 3.3711 };
const ikeja = { lat: 6.6018, lng: 3.3515 };

test('a baker serves a destination only when approved, unpaused and in reach', () => {
  const baker = { ...ikeja, status: 'approved', paused: false, radiusKm: 11 };
  const variants = [{}, { radiusKm: 10 }, { paused: true }, { status: 'pending' }, { status: 'suspended' }];
  expect(variants.map(change => servesDestination({ ...baker, ...change }, yaba))).toEqual([
    true,
    false,
    false,
    false,
    false,
  ]);
});

test('bakers sort by slot, then rating, then distance', () => {
  const ranked = [
    [1, null, 9],
    [2, 4.9, 1],
    [2, 4.9, 3],
    [2, 4.1, 1],
    [2, null, 1],
  ].map(([earliestSlotMs, ratingAvg, km]) => ({ earliestSlotMs, ratingAvg, distanceKm: km }));
  expect([...ranked].reverse().sort(bySoonestThenBestRated)).toEqual(ranked);
});

test('coordinates decide the city', () => {
  const cities = [
    { ...ikeja, radiusKm: 30 },
    { ...yaba, radiusKm: 30 },
  ];
  expect(cityAt(cities, yaba)).toBe(cities[1]);
  expect(cityAt(cities, { lat: 9.07, lng: 7.49 })).toBeUndefined();
});

test('a blurred pin stays within 400 m and does not move again', () => {
  const degrees = fc.double({ min: -35, max: 35, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees, lng: degrees }), pin => {
      expect(distanceKm(pin, blurPin(pin))).toBeLessThan(0.4);
      expect(blurPin(blurPin(pin))).toEqual(blurPin(pin));
    }),
    { seed: 4 },
  );
});
