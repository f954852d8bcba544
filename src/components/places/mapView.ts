import type { Point } from '@homebaker/domain';

export interface MapProps {
  value: Point;
  /** Lets the pin be moved. */
  onChange?(point: Point): void;
  radiusKm?: number;
}

export const MAP_HEIGHT = 220;

const KM_A_DEGREE = 111.32;
const STREET_ZOOM = 14;
const EQUATOR_KM = 40_075;
const TILE_SIZE = 512;
const RING_POINTS = 64;

/** Close enough to find a gate, or far enough to show the whole radius. In Mapbox's steps. */
export const zoomFor = (radiusKm?: number): number =>
  radiusKm ? Math.log2((EQUATOR_KM * MAP_HEIGHT) / (TILE_SIZE * radiusKm * 2.8)) : STREET_ZOOM;

export function ringAround({ lat, lng }: Point, radiusKm: number): Point[] {
  const degrees = radiusKm / KM_A_DEGREE;
  return Array.from({ length: RING_POINTS + 1 }, (_unused, index) => {
    const angle = ((index % RING_POINTS) / RING_POINTS) * 2 * Math.PI;
    return {
      lat: lat + degrees * Math.sin(angle),
      lng: lng + (degrees * Math.cos(angle)) / Math.cos((lat * Math.PI) / 180),
    };
  });
}
