import { drawCake } from './cake';
import { drawGoods } from './goods';
import type { Drawing } from './model';
import { HEIGHT, tag, WIDTH } from './svg';

export * from './model';

interface DrawOptions {
  message?: string;
  /** Keeps gradients apart when one page shows several drawings. */
  id?: string;
}

/** An SVG with a transparent background. */
export function drawSvg(drawing: Drawing, { message = '', id = 'cake' }: DrawOptions = {}): string {
  const body = drawing.kind === 'cake' ? drawCake(drawing, message, id) : drawGoods(drawing.kind, drawing);
  return tag('svg', { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${WIDTH} ${HEIGHT}` }, body);
}
