import { COLOUR_HEX, type Decoration } from './model';
import { dot, oval, scatter, shade, shifted, stroke, tag, times, type Palette, type XY } from './svg';
import { ringOn, spacedAlong, type Tier } from './tiers';

const PARTY_COLOURS = [COLOUR_HEX.pink, '#5FA8DC', '#F4C531', '#6BBF8A', '#A487D8'];
export const partyColour = (index: number): string =>
  PARTY_COLOURS[index % PARTY_COLOURS.length] ?? COLOUR_HEX.pink;

export const berry = ({ x, y }: XY, r: number): string =>
  dot({ x, y }, r, '#C41E3F') + dot({ x: x - r * 0.3, y: y - r * 0.35 }, r * 0.26, '#F7A3B3');

export const swirl = ({ x, y }: XY, size: number, colour: string): string =>
  oval({ x, y }, size, size * 0.55, shade(colour, -0.12)) +
  oval({ x, y: y - size * 0.2 }, size * 0.95, size * 0.52, colour) +
  oval({ x, y: y - size * 0.55 }, size * 0.7, size * 0.42, shade(colour, -0.06)) +
  oval({ x, y: y - size * 0.7 }, size * 0.64, size * 0.38, colour) +
  oval({ x, y: y - size * 1.05 }, size * 0.3, size * 0.34, shade(colour, 0.3));

export function sprinkle({ x, y }: XY, index: number, colour: string = partyColour(index)): string {
  const angle = scatter(index + 50) * Math.PI;
  return stroke(
    [
      { x, y },
      { x: x + Math.cos(angle) * 5, y: y + Math.sin(angle) * 4 },
    ],
    colour,
    2.6,
  );
}

const flower = ({ x, y }: XY, r: number, colour: string): string =>
  times(5, petal =>
    dot(
      { x: x + Math.cos(petal * 1.257) * r * 0.6, y: y + Math.sin(petal * 1.257) * r * 0.6 },
      r * 0.52,
      colour,
    ),
  ) + dot({ x, y }, r * 0.28, '#F4C95D');

const leaf = (at: XY, turn: number): string =>
  tag(
    'g',
    { transform: `rotate(${turn} ${at.x} ${at.y})` },
    oval({ x: at.x + 20, y: at.y }, 13, 5.5, '#7FA583'),
  );

const bouquet = ({ x, y }: XY): string =>
  leaf({ x, y }, -50) +
  leaf({ x, y }, 195) +
  leaf({ x, y }, 60) +
  flower({ x, y }, 15, '#D9547A') +
  flower({ x: x + 16, y: y + 11 }, 11, '#F6B3BF') +
  flower({ x: x - 14, y: y + 12 }, 9.5, '#F9C9A8');

/** The point of the near edge that is `across` of the way from the middle to the right. */
function edgeAt({ front, centre, radius }: Tier, across: number): XY {
  const { x, y } = spacedAlong(front, 3).find(point => point.x >= centre.x + radius * across) ?? centre;
  return { x: Math.round(x), y: Math.round(y - 6) };
}

const candle = ({ x, y }: XY, index: number): string =>
  stroke(
    [
      { x, y },
      { x, y: y - 26 },
    ],
    partyColour(index),
    5,
  ) +
  oval({ x, y: y - 37 }, 4, 7, '#F7A928') +
  oval({ x, y: y - 35 }, 2, 3.6, '#FFF0B8');

/** Where swirls and berries stand: closer together on a small top. */
const crownOf = (tier: Tier): XY[] => ringOn(tier, 0.78, Math.min(34, 10 + tier.radius * 0.25));

const HEADROOM: Partial<Record<Decoration, number>> = { candles: 38, swirls: 14, berries: 24, flowers: 10 };

/** How far these decorations can rise above the cake. */
export const headroomFor = (decorations: Decoration[]): number =>
  Math.max(4, ...decorations.map(name => HEADROOM[name] ?? 0));

interface Placement {
  tier: Tier;
  level: number;
  isTop: boolean;
  palette: Palette;
  hasSwirls: boolean;
}

/** In the order in which they are painted. */
export const DECORATORS: Record<Decoration, (placement: Placement) => string> = {
  sprinkles: ({ tier }) =>
    [
      ...[0.3, 0.55, 0.8].flatMap(reach => ringOn(tier, reach, 24)),
      ...spacedAlong(tier.front, 6)
        .slice(2, -2)
        .map(({ x, y }, i) => ({ x, y: y + tier.height * (0.92 - scatter(i) ** 2 * 0.3) - 6 })),
    ]
      .map((point, index) => sprinkle(point, index))
      .join(''),
  beads: ({ tier, palette }) =>
    spacedAlong(shifted(tier.front, tier.height - 3), 10.5)
      .map(
        point =>
          dot(point, 5.8, shade(palette.trim, -0.16)) +
          dot({ x: point.x - 0.6, y: point.y - 0.8 }, 4.8, palette.trim),
      )
      .join(''),
  candles: ({ tier, isTop }) =>
    isTop
      ? ringOn(tier, 0.45, Math.max(19, tier.radius * 0.4))
          .map(candle)
          .join('')
      : '',
  swirls: ({ tier, isTop, palette }) =>
    isTop
      ? crownOf(tier)
          .map(point => swirl(point, 12, palette.trim))
          .join('')
      : '',
  berries: ({ tier, isTop, hasSwirls }) =>
    isTop
      ? shifted(crownOf(tier), hasSwirls ? -19 : -5)
          .map(point => berry(point, 7.5))
          .join('')
      : '',
  flowers: ({ tier, level }) => bouquet(edgeAt(tier, level % 2 === 0 ? 0.74 : -0.74)),
};
