import { dot, oval, polygon, scatter, shade, shadow, stroke, times } from '../svg';
import { box, faint, path, placed, strewn, toppings, xy, type DrawGood } from './parts';

const GLASS = '#D5E2E6';
const [TOP, BOTTOM, LAYERS] = [122, 292, 5];

const spoon = (): string =>
  placed(
    318,
    214,
    stroke([xy(0, -30), xy(0, 82)], '#C9A24E', 7) +
      oval(xy(0, -46), 16, 25, '#D9B763') +
      oval(xy(-3, -48), 8, 16, '#EBD08A'),
    14,
  );

/** Round is a jar, any other shape a tapering cup. Fondant stands for a cloth lid. */
export const drawJar: DrawGood = (drawing, { main, second, trim }) => {
  const { frosting } = drawing;
  const isJar = drawing.shape === 'round';
  const halfAt = (y: number): number =>
    isJar ? 70 - Math.max(0, y - 276) ** 2 / 18 : 80 - ((y - TOP) / (BOTTOM - TOP)) * 28;
  const side = (from: number, sign: number, margin: number) =>
    Array.from({ length: 31 }, (_, i) => from + ((BOTTOM - from) * i) / 30).map(y =>
      xy(190 + sign * (halfAt(y) + margin), y + (y > 270 ? margin : 0)),
    );
  const layers = times(LAYERS, layer => {
    const y = TOP + layer * 34;
    const colour = frosting === 'naked' && layer % 3 === 2 ? trim : layer % 2 === 0 ? main : second;
    const surface = Array.from({ length: 25 }, (_, i) =>
      xy(190 + (i / 12 - 1) * halfAt(y), y + (layer > 0 ? Math.sin(i * 0.7 + layer * 2) * 3.5 : 0)),
    );
    return (
      polygon([...surface, ...side(y, 1, 0), ...side(y, -1, 0).reverse()], colour) +
      strewn(layer % 2 === 0 ? 18 : 0, xy(190, y + 17), halfAt(y + 30) - 6, 11, (at, i) =>
        dot(at, 1.2 + scatter(i) * 2, shade(colour, i % 2 ? 0.2 : -0.2)),
      )
    );
  });
  const sauce = times(7, i =>
    stroke([xy(136 + i * 18, TOP + 4), xy(136 + i * 18, TOP + 14 + scatter(i) * 40)], second, 9),
  );
  const cloth =
    path(
      'M118 92Q190 74 262 92L266 114L282 144Q258 134 244 148Q218 134 190 150Q162 134 136 148Q122 134 98 144L114 114Z',
      trim,
    ) +
    strewn(22, xy(190, 112), 76, 26, at => dot(at, 3, '#FFFFFF')) +
    stroke([xy(114, 114), xy(190, 120), xy(266, 114)], '#EAD9A6', 5);
  const rim = halfAt(TOP) + 7;
  return (
    shadow(xy(205, 304), 115) +
    spoon() +
    polygon([...side(TOP - 8, 1, 7), ...side(TOP - 8, -1, 7).reverse()], GLASS) +
    layers +
    (frosting === 'drip' ? sauce : '') +
    faint(0.4, stroke([xy(206 - halfAt(140), 140), xy(206 - halfAt(262), 262)], '#FFFFFF', 9)) +
    (frosting === 'fondant'
      ? cloth
      : oval(xy(190, TOP - 14), rim - 10, 16, shade(main, 0.08)) +
        toppings(drawing, xy(190, TOP - 22), drawing.decorations.includes('swirls') ? 78 : 58, 9, trim) +
        box(190 - rim, TOP - 14, rim * 2, 14, 7, shade(GLASS, 0.35)))
  );
};
