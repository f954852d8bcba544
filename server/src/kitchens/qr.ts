import { renderSVG } from 'uqr';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { shopUrlOf } from './view';

export function qrRoutes(api: Api, ctx: Context): void {
  api.route('GET /kitchen/qr', async ({ viewer }) => {
    const { default: sharp } = await import('sharp');
    const svg = renderSVG(shopUrlOf(ctx, viewer.kitchenId), { ecc: 'M', border: 4, pixelSize: 24 });
    return sharp(Buffer.from(svg)).png().toBuffer();
  });
}
