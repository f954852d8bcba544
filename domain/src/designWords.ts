import type { Decoration, Drawing, Frosting } from './drawing/model';

export const FROSTING_NAMES: Record<Frosting, string> = {
  smooth: 'Buttercream',
  drip: 'Drip',
  naked: 'Naked',
  fondant: 'Fondant',
};

export const DECORATION_NAMES: Record<Decoration, string> = {
  beads: 'Piped beads',
  swirls: 'Swirls',
  berries: 'Berries',
  candles: 'Candles',
  sprinkles: 'Sprinkles',
  flowers: 'Flowers',
};

const listed = (words: string[]): string => words.join(', ').replace(/, ([^,]+)$/, ' and $1');

/** "Fondant finish in blush and gold, with piped beads and flowers" */
export function describeFinish({ frosting, colours, decorations }: Drawing): string {
  const extras = listed(decorations.map(decoration => DECORATION_NAMES[decoration].toLowerCase()));
  return `${FROSTING_NAMES[frosting]} finish in ${listed(colours)}${extras && `, with ${extras}`}`;
}
