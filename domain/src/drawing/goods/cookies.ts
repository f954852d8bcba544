import type { Drawing } from '../model';
import { dot, oval, polygon, scatter, shade, shifted, stroke, times, type Palette } from '../svg';
import {
  box,
  chunk,
  drizzle,
  faint,
  outline,
  placed,
  plate,
  strewn,
  toppings,
  xy,
  type DrawGood,
} from './parts';

const RADIUS = 78;

function face(drawing: Drawing, { main, second, trim }: Palette): string {
  const { shape, frosting } = drawing;
  const roughness = shape === 'round' ? 0.018 : 0;
  const rx = RADIUS * (shape === 'rectangle' ? 0.42 : shape === 'heart' ? 0.58 : 0.8);
  const ry = RADIUS * (shape === 'heart' ? 0.45 : 0.8);
  const cracks = strewn(11, xy(0, 0), rx * 0.85, ry * 0.9, ({ x, y }, i) =>
    placed(x, y, stroke([xy(-9, 0), xy(-2, 3), xy(4, -1), xy(10, 2)], shade(main, -0.14), 2), i * 47),
  );
  const icing =
    polygon(shifted(outline(shape, RADIUS * 0.84), 2), shade(second, -0.15)) +
    polygon(outline(shape, RADIUS * 0.84), second);
  return (
    polygon(shifted(outline(shape, RADIUS, roughness), 7), shade(main, -0.3)) +
    polygon(outline(shape, RADIUS, roughness), shade(main, -0.08)) +
    polygon(shifted(outline(shape, RADIUS * 0.88, roughness), -2), shade(main, 0.1)) +
    (frosting === 'fondant' ? icing : cracks) +
    toppings(drawing, xy(0, 0), rx, ry, second) +
    (frosting === 'drip' ? drizzle(xy(0, 0), rx * 1.08, ry * 1.05, trim, 3.5) : '')
  );
}

function stack({ frosting, decorations }: Drawing, { main, second }: Palette): string {
  const isSandwich = frosting === 'naked';
  const count = 6;
  return times(count, level => {
    const x = 138 + (scatter(isSandwich ? Math.floor(level / 2) : level) - 0.5) * 18;
    const y = 232 - level * 21;
    const isFilled = isSandwich && level % 2 === 1;
    const top = frosting === 'fondant' ? second : shade(main, 0.12);
    return placed(
      x,
      y,
      faint(0.25, oval(xy(0, 14), 72, 19, '#2A1408')) +
        (isFilled ? oval(xy(0, 17), 73, 21, second) : '') +
        oval(xy(0, 9), 78, 21, shade(main, -0.2)) +
        box(-78, -2, 156, 13, 6, shade(main, -0.2)) +
        oval(xy(0, 0), 78, 21, main) +
        oval(xy(0, -2), 68, 16, top) +
        (decorations.includes('beads') && (!isSandwich || level === count - 1)
          ? strewn(9, xy(0, 0), 68, 17, (at, i) => chunk(at, 5.5, second, i + level))
          : ''),
    );
  });
}

/** A stack, with one cookie leaning on it. */
export const drawCookies: DrawGood = (drawing, palette) => {
  const crumbs = strewn(7, xy(170, 281), 70, 8, (at, i) => dot(at, 1.5 + scatter(i) * 2.5, palette.main));
  const cookie = face(drawing, palette);
  const heap =
    drawing.shape === 'round'
      ? stack(drawing, palette) + placed(268, 194, cookie, 12)
      : placed(116, 182, cookie, -18, 0.92) +
        placed(200, 172, cookie, -3) +
        placed(280, 196, cookie, 16, 0.95);
  return plate() + heap + crumbs;
};
