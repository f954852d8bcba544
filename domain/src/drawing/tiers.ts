import type { Shape } from '../catalogue';
import { WIDTH, type XY } from './svg';

export const PLATE_Y = 262;

/** One tier as it appears on the page. `front` runs left to right along the near edge of its top. */
export interface Tier {
  centre: XY;
  radius: number;
  height: number;
  top: XY[];
  front: XY[];
}

const STEPS = 72;
const around = (point: (angle: number) => XY): XY[] =>
  Array.from({ length: STEPS }, (_, step) => point((step / STEPS) * 2 * Math.PI));

function turnedBox(halfWidth: number, halfDepth: number, turn: number): XY[] {
  return around(angle => {
    const x = halfWidth * Math.sign(Math.cos(angle)) * Math.abs(Math.cos(angle)) ** 0.12;
    const y = halfDepth * Math.sign(Math.sin(angle)) * Math.abs(Math.sin(angle)) ** 0.12;
    return {
      x: x * Math.cos(turn) - y * Math.sin(turn),
      y: (x * Math.sin(turn) + y * Math.cos(turn)) * 0.26,
    };
  });
}

// Outlines of radius one, clockwise and already flattened. Hearts and boxes need a higher viewpoint to be recognised.
const OUTLINES: Record<Shape, XY[]> = {
  round: around(angle => ({ x: Math.cos(angle), y: Math.sin(angle) * 0.2 })),
  square: turnedBox(0.78, 0.78, 0.6),
  rectangle: turnedBox(1.05, 0.55, 0.3),
  heart: around(a => ({
    x: Math.sin(a) ** 3 * 1.05,
    y: -(13 * Math.cos(a) - 5 * Math.cos(2 * a) - 2 * Math.cos(3 * a) - Math.cos(4 * a) + 3) / 46,
  })),
};

function frontOf(outline: XY[]): XY[] {
  const xs = outline.map(point => point.x);
  const right = xs.indexOf(Math.max(...xs));
  const fromRight = [...outline.slice(right), ...outline.slice(0, right)];
  return fromRight.slice(0, fromRight.findIndex(point => point.x === Math.min(...xs)) + 1).reverse();
}

const HEIGHT_BY_TIER_COUNT = [104, 78, 62, 50, 42];

/** From the bottom up. */
export function stackTiers(shape: Shape, count: number): Tier[] {
  const height = (HEIGHT_BY_TIER_COUNT[count - 1] ?? 42) * (shape === 'round' ? 1 : 0.86);
  const widest = count === 1 ? 112 : 118;
  const narrowing = Math.min(34, 78 / Math.max(1, count - 1));
  return Array.from({ length: count }, (_, level) => {
    const radius = widest - level * narrowing;
    const centre = { x: WIDTH / 2, y: PLATE_Y - (level + 1) * height };
    const top = OUTLINES[shape].map(({ x, y }) => ({ x: centre.x + x * radius, y: centre.y + y * radius }));
    return { centre, radius, height, top, front: frontOf(top) };
  });
}

/** Points about `gap` apart along a line. */
export function spacedAlong(line: XY[], gap: number): XY[] {
  const points: XY[] = [];
  let owed = gap / 2;
  line.reduce((from, to) => {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    for (; owed < length; owed += gap) {
      points.push({
        x: from.x + ((to.x - from.x) * owed) / length,
        y: from.y + ((to.y - from.y) * owed) / length,
      });
    }
    owed -= length;
    return to;
  });
  return points;
}

/** Points on the tier's top, `reach` of the way from its centre to its edge, the farthest first. */
export function ringOn(tier: Tier, reach: number, gap: number): XY[] {
  const { centre } = tier;
  const ring = tier.top.map(({ x, y }) => ({
    x: centre.x + (x - centre.x) * reach,
    y: centre.y + (y - centre.y) * reach,
  }));
  return spacedAlong([...ring, ...ring.slice(0, 1)], gap).sort((a, b) => a.y - b.y);
}
