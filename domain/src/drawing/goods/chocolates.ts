import type { Shape } from '../../catalogue';
import type { Drawing } from '../model';
import { dot, oval, polygon, shade, shadow, shifted, stroke, times, type Palette } from '../svg';
import {
  box,
  chunk,
  drizzle,
  faint,
  outline,
  path,
  placed,
  plate,
  strewn,
  toppings,
  xy,
  type DrawGood,
} from './parts';

function bonbon(drawing: Drawing, shape: Shape, colour: string, accent: string): string {
  return (
    polygon(shifted(outline(shape, 34), 4), shade(colour, -0.3)) +
    polygon(outline(shape, 33), shade(colour, -0.08)) +
    polygon(shifted(outline(shape, 27), -3), shade(colour, 0.08)) +
    faint(0.4, placed(-13, -16, oval(xy(0, 0), 9, 4, '#FFFFFF'), -35)) +
    (drawing.frosting === 'drip' ? drizzle(xy(0, -1), 25, shape === 'heart' ? 14 : 24, accent, 2) : '') +
    toppings(drawing, xy(0, 0), 28, 28, accent)
  );
}

const paperCase = (colour: string): string =>
  path('M-36 8Q0 30 36 8L27 36Q0 46 -27 36Z', colour) +
  times(7, i =>
    stroke(
      [xy(i * 10 - 30, 20 - Math.abs(i - 3) * 2), xy(i * 8 - 24, 38 - Math.abs(i - 3))],
      shade(colour, -0.2),
      1.5,
    ),
  );

const LAYOUTS: Record<Shape, (drawing: Drawing, palette: Palette) => string> = {
  round: (drawing, { main, second, trim }) =>
    plate() +
    [xy(200, 108), xy(156, 164), xy(244, 164), xy(110, 222), xy(290, 222), xy(200, 230)]
      .map(({ x, y }) => placed(x, y, bonbon(drawing, 'round', main, second) + paperCase(trim), 0, 1.25))
      .join(''),
  square: (drawing, { main, second, trim }) =>
    shadow(xy(200, 300), 140) +
    placed(
      200,
      168,
      box(-146, -96, 292, 210, 16, shade(trim, -0.3)) +
        box(-146, -104, 292, 208, 16, trim) +
        box(-134, -92, 268, 184, 9, shade(trim, -0.45)) +
        times(6, i =>
          placed(
            (i % 3) * 87 - 87,
            i < 3 ? -45 : 44,
            dot(xy(0, 1), 41, shade(trim, 0.45)) +
              bonbon(drawing, i % 2 ? 'square' : 'round', i % 2 ? second : main, i % 2 ? main : trim),
          ),
        ),
      -5,
    ),
  heart: (drawing, { main, second, trim }) =>
    shadow(xy(200, 312), 100) +
    placed(
      200,
      164,
      polygon(shifted(outline('heart', 140), 10), shade(trim, -0.35)) +
        polygon(outline('heart', 140), trim) +
        polygon(shifted(outline('heart', 126), -1), shade(trim, 0.7)) +
        [xy(-74, -68), xy(74, -68), xy(-78, -6), xy(0, -24), xy(78, -6), xy(-34, 34), xy(34, 34)]
          .map(({ x, y }, i) =>
            placed(x, y, bonbon(drawing, 'heart', i % 3 ? main : second, i % 3 ? second : trim), x / 5, 0.88),
          )
          .join(''),
    ),
  rectangle: ({ decorations }, { main, second, trim }) => {
    const tablet = (x: number, y: number): string =>
      box(x, y, 44, 42, 4, shade(main, -0.35)) +
      box(x, y, 41, 39, 4, shade(main, 0.2)) +
      box(x + 4, y + 4, 35, 33, 3, shade(main, 0.05));
    return (
      shadow(xy(200, 306), 120) +
      placed(
        186,
        168,
        box(-73, -126, 146, 200, 7, main) +
          times(9, i => tablet((i % 3) * 46 - 68, Math.floor(i / 3) * 44 - 121)) +
          (decorations.includes('beads')
            ? strewn(9, xy(0, -62), 62, 54, (at, i) => chunk(at, 9, second, i))
            : '') +
          path('M-80 -6L-52 6L-30 -10L0 8L28 -8L54 8L80 -8L76 40H-76Z', '#EAD9A6') +
          box(-77, 24, 154, 100, 6, trim) +
          oval(xy(0, 74), 46, 28, second) +
          placed(0, 74, oval(xy(0, 0), 24, 12, main) + stroke([xy(-17, 0), xy(17, 0)], second, 2), -20),
        -16,
      ) +
      placed(306, 236, tablet(0, 0), 18)
    );
  },
};

export const drawChocolates: DrawGood = (drawing, palette) => LAYOUTS[drawing.shape](drawing, palette);
