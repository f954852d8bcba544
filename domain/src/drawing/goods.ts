import { berry, sprinkle, swirl } from './decorations';
import type { Drawing, DrawingKind } from './model';
import {
  dot,
  oval,
  paletteOf,
  polygon,
  scatter,
  shade,
  shadow,
  tag,
  times,
  type Palette,
  type XY,
} from './svg';

type Topping = (at: XY, spread: number) => string;

const spreadAround = ({ x, y }: XY, spread: number, index: number, flatten: number): XY => ({
  x: x + Math.cos(index * 2.4) * spread * Math.sqrt((index + 0.5) / 12),
  y: y + Math.sin(index * 2.4) * spread * Math.sqrt((index + 0.5) / 12) * flatten,
});

function toppingOf(drawing: Drawing, palette: Palette): Topping {
  const has = (name: Drawing['decorations'][number]): boolean => drawing.decorations.includes(name);
  const flatten = drawing.kind === 'cookies' ? 0.95 : 0.3;
  return (at, spread) =>
    (has('beads')
      ? times(12, i => oval(spreadAround(at, spread, i, flatten), 5 + scatter(i) * 3, 4.5, palette.second))
      : '') +
    (has('sprinkles') ? times(12, i => sprinkle(spreadAround(at, spread, i, flatten), i)) : '') +
    (has('swirls') ? swirl(at, spread * 0.5, palette.trim) : '') +
    (has('berries') ? berry({ x: at.x, y: at.y - (has('swirls') ? spread * 0.7 : 6) }, 10) : '');
}

const box = (x: number, y: number, width: number, height: number, rx: number, fill: string): string =>
  tag('rect', { x, y, width, height, rx, fill });

const plate = (): string =>
  shadow({ x: 200, y: 290 }, 140) +
  oval({ x: 200, y: 252 }, 165, 40, '#E9E0D7') +
  oval({ x: 200, y: 247 }, 165, 40, '#FFFFFF');

const GOODS: Record<Exclude<DrawingKind, 'cake'>, (palette: Palette, topping: Topping) => string> = {
  cookies: ({ main }, topping) =>
    shadow({ x: 200, y: 290 }, 130) +
    [
      { x: 128, y: 145 },
      { x: 272, y: 138 },
      { x: 200, y: 205 },
    ]
      .map(at => dot({ x: at.x, y: at.y + 5 }, 76, shade(main, -0.22)) + dot(at, 75, main) + topping(at, 58))
      .join(''),
  brownies: ({ main, second }, topping) =>
    plate() +
    [
      { x: 135, y: 190 },
      { x: 265, y: 190 },
      { x: 200, y: 130 },
    ]
      .map(
        ({ x, y }) =>
          box(x - 60, y, 120, 62, 7, main) +
          box(x - 60, y + 26, 120, 8, 0, second) +
          polygon(
            [
              { x: x - 60, y: y + 4 },
              { x: x - 44, y: y - 24 },
              { x: x + 44, y: y - 24 },
              { x: x + 60, y: y + 4 },
            ],
            shade(main, 0.16),
          ) +
          topping({ x, y: y - 10 }, 38),
      )
      .join(''),
  chocolates: ({ main, second, trim }, topping) =>
    shadow({ x: 200, y: 292 }, 140) +
    box(52, 72, 296, 208, 18, shade(trim, -0.15)) +
    box(62, 80, 276, 188, 12, trim) +
    times(6, i => {
      const at = { x: 112 + (i % 3) * 88, y: 128 + Math.floor(i / 3) * 90 };
      const colour = i % 2 === 0 ? main : second;
      return (
        dot(at, 40, shade(trim, -0.25)) +
        dot(at, 33, colour) +
        oval({ x: at.x - 11, y: at.y - 14 }, 10, 6, shade(colour, 0.25)) +
        topping(at, 18)
      );
    }),
  jar: ({ main, second }, topping) =>
    shadow({ x: 200, y: 300 }, 90) +
    box(126, 96, 148, 202, 26, '#FFFFFF') +
    times(5, layer =>
      box(134, 116 + layer * 34, 132, 38, layer === 4 ? 19 : 8, layer % 2 === 0 ? main : second),
    ) +
    tag('g', { opacity: 0.4 }, box(146, 128, 11, 140, 5, '#FFFFFF')) +
    box(132, 88, 136, 20, 8, '#DDE6E8') +
    topping({ x: 200, y: 86 }, 56),
  dessert: ({ main, second }, topping) =>
    plate() +
    oval({ x: 200, y: 246 }, 122, 26, second) +
    oval({ x: 200, y: 236 }, 96, 22, main) +
    polygon(
      [
        { x: 104, y: 236 },
        { x: 130, y: 130 },
        { x: 270, y: 130 },
        { x: 296, y: 236 },
      ],
      main,
    ) +
    oval({ x: 200, y: 138 }, 72, 22, second) +
    oval({ x: 200, y: 130 }, 70, 17, shade(second, 0.12)) +
    topping({ x: 200, y: 128 }, 50),
};

export function drawGoods(kind: Exclude<DrawingKind, 'cake'>, drawing: Drawing): string {
  const palette = paletteOf(drawing);
  return GOODS[kind](palette, toppingOf(drawing, palette));
}
