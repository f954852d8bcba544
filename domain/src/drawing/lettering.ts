import type { Shape } from '../catalogue';
import { countCharacters } from '../text';
import type { Drawing } from './model';
import { escapeText, isDark, paletteOf, pathThrough, shade, shifted, stroke, tag, type XY } from './svg';
import { spacedAlong, type Tier } from './tiers';

const ONE_LINE_CHARACTERS = 18;
const LINE_HEIGHT = 1.12;
const [CREAM, WINE] = ['#FFF9EE', '#8E1F3B'];

/** Breaks a long message at the space nearest its middle. */
function linesOf(message: string): string[] {
  const text = message.trim().replace(/\s+/g, ' ');
  const fromMiddle = (at: number): number => Math.abs(at - text.length / 2);
  const spaces = text.split('').flatMap((letter, at) => (letter === ' ' ? at : []));
  const [at] = spaces.sort((a, b) => fromMiddle(a) - fromMiddle(b));
  return at === undefined || countCharacters(text) <= ONE_LINE_CHARACTERS
    ? [text]
    : [text.slice(0, at), text.slice(at + 1)];
}

/** In ems, a little over what the typeface needs. */
const widthOf = (line: string): number =>
  countCharacters(line) * 0.55 +
  (line.match(/[A-Zmw]|[\ud800-\udbff]/g)?.length ?? 0) * 0.22 +
  (line.match(/[MW]|[\ud800-\udbff]/g)?.length ?? 0) * 0.3;

const curve = (middle: XY, halfWidth: number, rise: number): XY[] =>
  Array.from({ length: 21 }, (_, step) => ({
    x: middle.x + (step / 10 - 1) * halfWidth,
    y: middle.y - (step / 10 - 1) ** 2 * rise,
  }));

/** The line along the tier's top edge that the words run under. */
function guideOf(shape: Shape, { front, centre, radius }: Tier): XY[] {
  const nearest = front.reduce((lowest, point) => (point.y > lowest.y ? point : lowest));
  if (shape === 'round') {
    return curve(nearest, radius * 0.8, radius * 0.08);
  }
  if (shape === 'heart') {
    return curve({ x: centre.x, y: nearest.y - radius * 0.11 }, radius * 0.64, radius * 0.17);
  }
  return spacedAlong(front.slice(0, front.indexOf(nearest) + 1), 4).slice(4, -2);
}

/** Piped straight on a plain side. A heart's point and a busy finish get a sugar banner under the words. */
export function lettering(drawing: Drawing, tier: Tier, message: string, id: string): string {
  const { shape, frosting, decorations } = drawing;
  const lines = linesOf(message);
  const guide = guideOf(shape, tier);
  const [left = tier.centre, right = left] = [guide[0], guide.at(-1)];
  const onBanner =
    shape === 'heart' ||
    frosting === 'naked' ||
    decorations.includes('sprinkles') ||
    (frosting === 'drip' && tier.height < 80);
  const widest = Math.max(...lines.map(widthOf));
  const fontSize = Math.min(
    21,
    (tier.height * 0.52) / (lines.length + 0.5),
    (right.x - left.x - (onBanner ? 12 : 0)) / widest,
  );
  const middle = shifted(guide, tier.height * (frosting === 'drip' ? 0.64 : 0.48));
  const { main } = paletteOf(drawing);

  const thickness = fontSize * (lines.length * LINE_HEIGHT + 0.4);
  const reach = (widest * fontSize) / 2 - thickness * 0.2;
  const under = spacedAlong(middle, 1).filter(
    ({ x }) => Math.abs(x - (left.x + right.x) / 2) <= Math.max(2, reach),
  );
  const banner =
    stroke(shifted(under, 0.8), shade(main, -0.22), thickness + 2) + stroke(under, CREAM, thickness);

  const written = lines.map((line, row) => {
    const baseline = shifted(middle, fontSize * ((row - (lines.length - 1) / 2) * LINE_HEIGHT + 0.33));
    return (
      tag('defs', {}, tag('path', { id: `${id}${row}`, d: pathThrough(baseline) })) +
      tag(
        'text',
        {
          'font-family': 'Fraunces-SemiBold',
          'font-size': fontSize,
          'text-anchor': 'middle',
          fill: isDark(main) && !onBanner ? CREAM : WINE,
        },
        tag('textPath', { href: `#${id}${row}`, startOffset: '50%' }, escapeText(line)),
      )
    );
  });
  return (onBanner ? banner : '') + written.join('');
}
