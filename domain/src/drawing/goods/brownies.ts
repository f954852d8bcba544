import type { Drawing } from '../model';
import { oval, polygon, scatter, shade, stroke, times, type Palette } from '../svg';
import { drizzle, faint, placed, plate, strewn, toppings, xy, type DrawGood } from './parts';

/** One piece, with the middle of its front's top edge at the origin. */
function piece(drawing: Drawing, { main, second }: Palette): string {
  const [half, height] = drawing.shape === 'rectangle' ? [68, 40] : [54, 56];
  const { frosting } = drawing;
  const crust = frosting === 'fondant' ? second : shade(main, 0.2);
  const band = (from: number, to: number, colour: string): string =>
    polygon([xy(-half, from), xy(half, from), xy(half, to), xy(-half, to)], colour) +
    polygon(
      [xy(half, from), xy(half + 28, from - 34), xy(half + 28, to - 34), xy(half, to)],
      shade(colour, -0.25),
    );
  const finish = {
    smooth: strewn(8, xy(14, -17), half - 12, 12, ({ x, y }) =>
      stroke([xy(x - 10, y), xy(x - 2, y + 2), xy(x + 4, y - 2), xy(x + 11, y)], shade(main, 0.38), 1.5),
    ),
    drip:
      drizzle(xy(14, -17), half, 15, second, 4.5) +
      times(3, i => stroke([xy(i * 30 - 28, -2), xy(i * 30 - 28, 8 + scatter(i) * 14)], second, 6)),
    naked: drizzle(xy(14, -17), half - 4, 12, second, 6),
    fondant: '',
  };
  return (
    faint(0.18, oval(xy(12, height - 4), half + 20, 12, '#2A1408')) +
    band(0, height, main) +
    strewn(26, xy(0, height / 2 + 2), half - 2, height / 2 - 5, (at, i) =>
      oval(at, 2 + scatter(i) * 3, 1.6, shade(main, i % 2 ? 0.14 : -0.3)),
    ) +
    (frosting === 'naked' || frosting === 'drip' ? band(height * 0.45, height * 0.6, second) : '') +
    band(0, frosting === 'fondant' ? 10 : 4, shade(crust, -0.08)) +
    polygon([xy(-half, 0), xy(28 - half, -34), xy(half + 28, -34), xy(half, 0)], crust) +
    finish[frosting] +
    toppings(drawing, xy(14, -17), half - 6, 13, second)
  );
}

export const drawBrownies: DrawGood = (drawing, palette) => {
  const plain = piece(
    { ...drawing, decorations: drawing.decorations.filter(name => name !== 'berries') },
    palette,
  );
  const top = piece(drawing, palette);
  return (
    plate() +
    (drawing.shape === 'rectangle'
      ? placed(186, 230, plain, 0, 1.25) + placed(192, 177, plain, -3, 1.25) + placed(182, 122, top, 3, 1.25)
      : placed(122, 208, plain, 0, 1.1) + placed(252, 214, plain, 0, 1.1) + placed(188, 136, top, -4, 1.15))
  );
};
