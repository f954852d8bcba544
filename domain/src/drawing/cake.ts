import { countCharacters } from '../text';
import { DECORATORS } from './decorations';
import type { Decoration, Drawing, Frosting } from './model';
import {
  escapeText,
  isDark,
  oval,
  paletteOf,
  pathThrough,
  polygon,
  scatter,
  shade,
  shadow,
  shifted,
  stroke,
  tag,
  times,
  WIDTH,
  type Palette,
} from './svg';
import { PLATE_Y, spacedAlong, stackTiers, type Tier } from './tiers';

const band = ({ front }: Tier, from: number, to: number, fill: string): string =>
  polygon([...shifted(front, from), ...shifted(front, to).reverse()], fill);

interface Coat {
  side: string;
  top: string;
  details: string;
}

const alternating = (palette: Palette, level: number): string =>
  level % 2 === 0 ? palette.main : palette.second;

const COATS: Record<Frosting, (tier: Tier, palette: Palette, level: number) => Coat> = {
  smooth: (tier, palette, level) => {
    const colour = alternating(palette, level);
    const combed = times(3, line =>
      band(tier, (tier.height * (line + 1)) / 4, (tier.height * (line + 1)) / 4 + 1.5, shade(colour, 0.14)),
    );
    return { side: colour, top: level === 0 && tier.height > 85 ? palette.second : colour, details: combed };
  },
  fondant: (tier, palette, level) => {
    const colour = alternating(palette, level);
    const ribbon = band(tier, tier.height - 13, tier.height - 1, alternating(palette, level + 1));
    return { side: colour, top: colour, details: ribbon + band(tier, 0, 4, shade(colour, 0.3)) };
  },
  naked: (tier, { main, second }) => ({
    side: main,
    top: second,
    details: times(3, layer =>
      band(tier, (tier.height * layer) / 3, tier.height * (layer / 3 + 0.1), second),
    ),
  }),
  drip: (tier, { main, second }) => ({
    side: main,
    top: second,
    details:
      band(tier, 0, tier.height * 0.13, second) +
      spacedAlong(tier.front, 14)
        .filter(({ x }) => Math.abs(x - tier.centre.x) < tier.radius - 6)
        .map(({ x, y }, i) =>
          stroke(
            [
              { x, y: y + 4 },
              { x, y: y + tier.height * (0.14 + scatter(i) * 0.3) },
            ],
            second,
            8.5,
          ),
        )
        .join(''),
  }),
};

const stop = (offset: number, colour: string, opacity: number): string =>
  tag('stop', { offset, 'stop-color': colour, 'stop-opacity': opacity });

const volume = (id: string): string =>
  tag(
    'linearGradient',
    { id, x1: 0, y1: 0, x2: 1, y2: 0 },
    stop(0, '#2A1408', 0.14) +
      stop(0.14, '#FFFFFF', 0) +
      stop(0.3, '#FFFFFF', 0.2) +
      stop(0.55, '#FFFFFF', 0) +
      stop(0.56, '#2A1408', 0) +
      stop(1, '#2A1408', 0.26),
  );

function stand(depth: number): string {
  const x = WIDTH / 2;
  return (
    shadow({ x, y: 322 }, 112) +
    oval({ x, y: 316 }, 54, 10, '#E9E0D7') +
    polygon(
      [
        { x: x - 30, y: PLATE_Y },
        { x: x + 30, y: PLATE_Y },
        { x: x + 42, y: 316 },
        { x: x - 42, y: 316 },
      ],
      '#F1EAE2',
    ) +
    oval({ x, y: PLATE_Y + 6 }, 152, depth, '#E9E0D7') +
    oval({ x, y: PLATE_Y + 1 }, 152, depth, '#FFFFFF')
  );
}

function lettering(tier: Tier, message: string, background: string, id: string): string {
  const { centre, radius, height } = tier;
  const fontSize = Math.min(19, height * 0.34, (radius * 3) / Math.max(1, countCharacters(message)));
  const baseline = centre.y + height * 0.72 + radius * 0.2;
  const curve = Array.from({ length: 21 }, (_, i) => ({
    x: centre.x + (i / 10 - 1) * radius,
    y: baseline - (i / 10 - 1) ** 2 * radius * 0.13,
  }));
  return (
    tag('defs', {}, tag('path', { id, d: pathThrough(curve) })) +
    tag(
      'text',
      {
        'font-family': 'Fraunces-SemiBold',
        'font-size': fontSize,
        'text-anchor': 'middle',
        fill: isDark(background) ? '#FFF6E5' : '#8E1F3B',
      },
      tag('textPath', { href: `#${id}`, startOffset: '50%' }, escapeText(message)),
    )
  );
}

export function drawCake(drawing: Drawing, message: string, id: string): string {
  const palette = paletteOf(drawing);
  const tiers = stackTiers(drawing.shape, drawing.tiers);
  const chosen = (Object.keys(DECORATORS) as Decoration[]).filter(name => drawing.decorations.includes(name));
  const painted = tiers.map((tier, level) => {
    const coat = COATS[drawing.frosting](tier, palette, level);
    const placement = {
      tier,
      level,
      palette,
      isTop: level === tiers.length - 1,
      hasSwirls: chosen.includes('swirls'),
    };
    return (
      polygon(shifted(tier.top, 10), shade(coat.side, -0.2)) +
      band(tier, 0, tier.height, coat.side) +
      coat.details +
      band(tier, 0, tier.height, `url(#${id}-volume)`) +
      polygon(tier.top, shade(coat.top, 0.12)) +
      chosen.map(name => DECORATORS[name](placement)).join('') +
      (level === 0 && message ? lettering(tier, message, coat.side, `${id}-line`) : '')
    );
  });
  return (
    tag('defs', {}, volume(`${id}-volume`)) + stand(drawing.shape === 'round' ? 31 : 41) + painted.join('')
  );
}
