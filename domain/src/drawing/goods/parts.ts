import type { Shape } from '../../catalogue';
import { berry, sprinkle, swirl } from '../decorations';
import type { Drawing } from '../model';
import { oval, polygon, scatter, shade, shadow, stroke, tag, times, type Palette, type XY } from '../svg';

export type DrawGood = (drawing: Drawing, palette: Palette) => string;

export const xy = (x: number, y: number): XY => ({ x, y });

export const path = (d: string, fill: string): string => tag('path', { d, fill });

export const box = (x: number, y: number, width: number, height: number, rx: number, fill: string): string =>
  tag('rect', { x, y, width, height, rx, fill });

export const faint = (opacity: number, content: string): string => tag('g', { opacity }, content);

/** Moves something that was drawn around the origin. */
export const placed = (x: number, y: number, content: string, degrees = 0, scale = 1): string =>
  tag('g', { transform: `translate(${x} ${y}) rotate(${degrees}) scale(${scale})` }, content);

export const plate = (y = 254): string =>
  shadow(xy(200, y + 46), 140) +
  oval(xy(200, y + 6), 172, 46, '#E9E0D7') +
  oval(xy(200, y), 172, 46, '#FFFFFF') +
  oval(xy(200, y + 1), 138, 34, '#F8F3EC');

const softCorner = (value: number): number => Math.sign(value) * Math.abs(value) ** 0.35;

const EDGES: Record<Shape, (angle: number) => XY> = {
  round: angle => xy(Math.cos(angle), Math.sin(angle)),
  square: angle => xy(softCorner(Math.cos(angle)) * 0.88, softCorner(Math.sin(angle)) * 0.88),
  rectangle: angle => xy(softCorner(Math.cos(angle)) * 0.56, softCorner(Math.sin(angle)) * 1.05),
  heart: angle =>
    xy(
      Math.sin(angle) ** 3 * 1.08,
      (5 * Math.cos(2 * angle) + 2 * Math.cos(3 * angle) + Math.cos(4 * angle) - 13 * Math.cos(angle) - 2) /
        15,
    ),
};

/** A shape around the origin, as seen from above. */
export const outline = (shape: Shape, radius: number, roughness = 0): XY[] =>
  Array.from({ length: 64 }, (_, step) => {
    const angle = (step / 32) * Math.PI;
    const { x, y } = EDGES[shape](angle);
    const reach = radius * (1 + roughness * (Math.sin(angle * 5 + 1) + Math.sin(angle * 9) * 0.6));
    return xy(x * reach, y * reach);
  });

/** Points spread evenly over an ellipse, like a sunflower's seeds. */
export const strewn = (
  count: number,
  { x, y }: XY,
  rx: number,
  ry: number,
  draw: (at: XY, index: number) => string,
): string =>
  times(count, i => {
    const reach = Math.sqrt((i + 0.5) / count);
    return draw(xy(x + Math.cos(i * 2.4) * rx * reach, y + Math.sin(i * 2.4) * ry * reach), i);
  });

/** A piece of chocolate, fruit or nut. */
export const chunk = ({ x, y }: XY, size: number, colour: string, seed: number): string =>
  polygon(
    Array.from({ length: 6 }, (_, corner) => {
      const reach = size * (0.7 + scatter(seed * 7 + corner) * 0.55);
      return xy(
        x + Math.cos(corner * 1.05 + seed) * reach,
        y + Math.sin(corner * 1.05 + seed) * reach * 0.85,
      );
    }),
    colour,
  ) + oval(xy(x - size * 0.2, y - size * 0.25), size * 0.3, size * 0.16, shade(colour, 0.22));

export const drizzle = ({ x, y }: XY, rx: number, ry: number, colour: string, width: number): string =>
  stroke(
    Array.from({ length: 73 }, (_, step) => {
      const along = step / 40 - 0.9;
      const across = Math.sin(step * 0.42) * Math.sqrt(1 - along ** 2);
      return xy(x + (along * 0.9 + across * 0.25) * rx, y - across * ry);
    }),
    colour,
    width,
  );

/** Whatever the drawing's decorations put on a surface. */
export function toppings(
  { decorations }: Drawing,
  at: XY,
  rx: number,
  ry: number,
  pieceColour: string,
): string {
  const cream = decorations.includes('swirls') ? rx * 0.42 : 0;
  return [
    decorations.includes('beads') &&
      strewn(12, at, rx, ry, (spot, i) => chunk(spot, rx * (0.09 + scatter(i) * 0.08), pieceColour, i)),
    decorations.includes('sprinkles') && strewn(18, at, rx, ry, sprinkle),
    cream > 0 && swirl(at, cream, '#FFFBF2'),
    decorations.includes('berries') && berry(xy(at.x, at.y - 8 - cream * 1.05), 12),
  ]
    .filter(Boolean)
    .join('');
}
