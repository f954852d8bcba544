import type { Picture } from '@homebaker/domain/contract';
import { drawingCode, drawingFromCode, drawSvg, type Drawing } from '@homebaker/domain/drawing';
import { LRUCache } from 'lru-cache';
import type { Api } from '../platform/api';

const CARD_WIDTH = 480;

export const pictureOf = (drawing: Drawing, photoIds: readonly string[]): Picture => ({
  drawingCode: drawingCode(drawing),
  photoId: photoIds[0] ?? null,
});

const cardImages = new LRUCache<string, Buffer>({
  max: 1000,
  async fetchMethod(code) {
    // Loaded on first use, to keep it out of the server's start.
    const { default: sharp } = await import('sharp');
    return sharp(Buffer.from(drawSvg(drawingFromCode(code))), { density: 96 })
      .resize(CARD_WIDTH)
      .webp({ quality: 82 })
      .toBuffer();
  },
});

export function drawingRoutes(api: Api): void {
  api.route('GET /drawings/:code', ({ params, reply }) => {
    reply.header('cache-control', 'public, max-age=2592000');
    return cardImages.forceFetch(drawingCode(drawingFromCode(params.code)));
  });
}
