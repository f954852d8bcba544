import { berry, swirl } from '../decorations';
import { dot, oval, polygon, scatter, shade, shadow, stroke, times } from '../svg';
import { box, faint, outline, path, placed, plate, strewn, toppings, xy, type DrawGood } from './parts';

export const drawFlan: DrawGood = (drawing, { main, second }) =>
  plate() +
  oval(xy(200, 256), 128, 29, second) +
  path('M104 244L128 140H272L296 244Q200 290 104 244Z', main) +
  faint(0.12, path('M250 140H272L296 244Q280 252 262 257Z', '#2A1408')) +
  faint(0.45, stroke([xy(142, 178), xy(130, 238)], '#FFFFFF', 9)) +
  times(6, i => stroke([xy(138 + i * 25, 150), xy(134 + i * 26.5, 168 + scatter(i) * 44)], second, 11)) +
  oval(xy(200, 146), 74, 22, second) +
  oval(xy(200, 138), 72, 18, shade(second, -0.18)) +
  toppings(drawing, xy(200, 134), 58, 12, main);

export const drawPot: DrawGood = (drawing, { main, second }) =>
  plate(262) +
  path('M82 160L96 252Q200 304 304 252L318 160Z', '#F1EAE2') +
  times(13, i => {
    const dip = Math.sin(((i + 0.5) / 13) * Math.PI);
    return stroke([xy(96 + i * 17.3, 186 + dip * 26), xy(105 + i * 15.8, 246 + dip * 23)], '#DDD1C4', 4);
  }) +
  oval(xy(200, 163), 122, 46, '#E9E0D7') +
  oval(xy(200, 157), 122, 45, '#FFFFFF') +
  oval(xy(200, 159), 108, 37, main) +
  faint(
    0.6,
    strewn(24, xy(200, 159), 90, 28, (at, i) =>
      oval(at, 7 + scatter(i) * 11, 3 + scatter(i) * 3, shade(second, -scatter(i + 3) * 0.4)),
    ),
  ) +
  toppings(drawing, xy(214, 158), 60, 18, second) +
  toppings(drawing, xy(190, 164), 60, 18, second);

export const drawCupcakes: DrawGood = (drawing, { main, second }) => {
  const cupcake =
    oval(xy(0, -2), 56, 20, '#E0AE68') +
    path('M-56 0Q0 18 56 0L42 66Q0 78 -42 66Z', second) +
    times(7, i => stroke([xy(i * 15 - 45, 11), xy(i * 11.6 - 35, 66)], shade(second, -0.14), 2.5)) +
    times(4, coil => {
      const [half, y] = [54 - coil * 12, -30 - coil * 19];
      return (
        box(-half, y + 3, half * 2, 28, 14, shade(main, -0.12)) +
        box(-half, y, half * 2 - 3, 25, 13, shade(main, coil * 0.06))
      );
    }) +
    toppings(
      { ...drawing, decorations: drawing.decorations.filter(name => name !== 'berries') },
      xy(0, -36),
      34,
      26,
      second,
    ) +
    (drawing.decorations.includes('berries') ? berry(xy(0, -94), 11) : '');
  return (
    plate() +
    placed(100, 192, cupcake, 0, 0.88) +
    placed(300, 192, cupcake, 0, 0.88) +
    placed(200, 200, cupcake, 0, 1.1)
  );
};

export const drawSlice: DrawGood = (drawing, { main, second, trim }) =>
  plate() +
  times(5, layer => {
    const y = 168 + layer * 21;
    const colour = layer % 2 === 0 ? second : main;
    return (
      polygon([xy(96, y - 22), xy(214, y + 8), xy(214, y + 30), xy(96, y)], shade(colour, -0.04)) +
      polygon([xy(214, y + 8), xy(306, y - 28), xy(306, y - 6), xy(214, y + 30)], shade(colour, -0.18))
    );
  }) +
  polygon([xy(96, 146), xy(192, 116), xy(306, 140), xy(214, 177)], shade(trim, 0.14)) +
  strewn(50, xy(202, 145), 74, 19, at => dot(at, 1.3, shade(trim, 0.32))) +
  toppings(drawing, xy(200, 142), 60, 16, second);

export const drawLoaf: DrawGood = (drawing, { main, second }) => {
  const section = 'M-52 50L-58 -28Q-68 -62 0 -68Q68 -62 58 -28L52 50Z';
  const cut =
    path(section, shade(main, -0.25)) +
    placed(0, -1, path(section, shade(second, 0.3)), 0, 0.9) +
    strewn(30, xy(0, -6), 42, 46, (at, i) => oval(at, 1.5 + scatter(i) * 2, 1.4, shade(main, -0.1))) +
    toppings(drawing, xy(0, -6), 38, 42, shade(main, -0.35));
  return (
    plate() +
    times(24, i =>
      placed(
        286 - i * 4,
        186 + i,
        path(section, shade(main, -0.22)) + oval(xy(0, -56), 42, 11, main) + oval(xy(0, -63), 12, 4, second),
      ),
    ) +
    placed(190, 210, cut) +
    placed(128, 222, path(section, shade(main, -0.3)), -12) +
    placed(117, 226, cut, -12)
  );
};

/** A heaped bowl, in the second colour. */
export const drawBites: DrawGood = ({ shape }, { main, second }) => {
  const size = shape === 'round' ? 31 : 14;
  const rows = Math.round(92 / size);
  const heap = times(rows, row => {
    const count = Math.round((1 + ((row + 0.6) / rows) * 3.1) * (30 / size));
    return times(count, i => {
      const seed = row * 13 + i;
      const colour = shade(main, scatter(seed) * 0.26 - 0.1);
      const bite =
        placed(1, 2, polygon(outline(shape, size + 1), shade(colour, -0.3))) +
        polygon(outline(shape, size, 0.012), colour) +
        oval(xy(-size * 0.22, -size * 0.28), size * 0.5, size * 0.38, shade(colour, 0.2));
      const y = 186 - (rows - 1 - row) * size * 1.3 + scatter(seed + 5) * 9;
      return placed(200 + (i - (count - 1) / 2) * size * 1.8, y, bite, scatter(seed + 9) * 70 - 35);
    });
  });
  return (
    shadow(xy(200, 304), 110) +
    oval(xy(200, 190), 140, 26, shade(second, -0.35)) +
    heap +
    box(152, 284, 96, 18, 7, shade(second, -0.25)) +
    path('M60 190Q200 236 340 190Q326 296 200 296Q74 296 60 190Z', second) +
    times(9, i => dot(xy(96 + i * 26, 228 + Math.sin((i / 8) * Math.PI) * 18), 5, shade(second, 0.7)))
  );
};

export const drawTart: DrawGood = ({ decorations }, { main, second }) => {
  const around = (count: number, rx: number, ry: number, draw: (x: number, y: number) => string): string =>
    times(count, i => {
      const angle = ((i + 0.5) / count) * Math.PI * 2;
      return draw(200 + Math.cos(angle) * rx, 186 + Math.sin(angle) * ry);
    });
  return (
    plate(240) +
    oval(xy(200, 216), 134, 54, shade(second, -0.2)) +
    around(36, 136, 54, (x, y) =>
      stroke([xy(x, y), xy(200 + (x - 200) * 0.94, y + 28)], shade(second, -0.1), 14),
    ) +
    oval(xy(200, 186), 138, 56, second) +
    around(36, 136, 54, (x, y) => oval(xy(x, y), 12, 8, shade(second, 0.12))) +
    oval(xy(200, 187), 122, 45, main) +
    faint(0.5, oval(xy(176, 178), 48, 11, shade(main, 0.6))) +
    (decorations.includes('swirls') ? around(10, 98, 33, (x, y) => swirl(xy(x, y), 14, '#FFFBF2')) : '') +
    (decorations.includes('berries')
      ? [xy(200, 176), xy(186, 187), xy(213, 188)].map(at => berry(at, 12)).join('')
      : '')
  );
};
