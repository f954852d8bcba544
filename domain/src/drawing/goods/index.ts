import type { Drawing, DrawingKind } from '../model';
import { paletteOf } from '../svg';
import { drawBrownies } from './brownies';
import { drawChocolates } from './chocolates';
import { drawCookies } from './cookies';
import { drawBites, drawCupcakes, drawFlan, drawLoaf, drawPot, drawSlice, drawTart } from './desserts';
import { drawJar } from './jars';
import type { DrawGood } from './parts';

type GoodsKind = Exclude<DrawingKind, 'cake'>;

const GOODS: Record<GoodsKind, DrawGood> = {
  cookies: drawCookies,
  brownies: drawBrownies,
  chocolates: drawChocolates,
  jar: drawJar,
  dessert: drawFlan,
  cupcakes: drawCupcakes,
  pot: drawPot,
  slice: drawSlice,
  loaf: drawLoaf,
  bites: drawBites,
  tart: drawTart,
};

export const drawGoods = (kind: GoodsKind, drawing: Drawing): string =>
  GOODS[kind](drawing, paletteOf(drawing));
