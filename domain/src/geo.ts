export interface Point {
  lat: number;
  lng: number;
}

export interface Circle extends Point {
  radiusKm: number;
}

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

/** In a straight line. */
export function distanceKm(a: Point, b: Point): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const covers = (circle: Circle, point: Point): boolean => distanceKm(circle, point) <= circle.radiusKm;

/** Where cities overlap, the nearer centre wins. */
export const cityAt = <City extends Circle>(cities: readonly City[], point: Point): City | undefined =>
  cities.filter(city => covers(city, point)).sort((a, b) => distanceKm(a, point) - distanceKm(b, point))[0];

/** A kitchen is someone's home: everything public uses her pin rounded to 0.005°. */
export const blurPin = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 200) / 200,
  lng: Math.round(lng * 200) / 200,
});

/** To the half kilometre, so that distances cannot be used to find a home. */
export const roundDistanceKm = (km: number): number => Math.max(0.5, Math.round(km * 2) / 2);
