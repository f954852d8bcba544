import { html } from '@homebaker/server';
import { ENTRIES } from './gazetteer';

const SIZE = 512;
const LABEL_REACH = 100;
const DISTRICTS_FROM_ZOOM = 9;

/** A plain grid with the districts' names at their real positions. It shows no real streets. */
export function drawTile(zoom: number, column: number, row: number): string {
  const world = SIZE * 2 ** zoom;
  const labels = ENTRIES.filter(({ type }) => (type === 'locality') === zoom >= DISTRICTS_FROM_ZOOM)
    .map(({ names, lat, lng }) => ({
      name: names[0],
      x: ((lng + 180) / 360) * world - column * SIZE,
      y: ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * world - row * SIZE,
    }))
    .filter(({ x, y }) => [x, y].every(at => at > -LABEL_REACH && at < SIZE + LABEL_REACH));
  // prettier-ignore
  return html`<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" font-family="sans-serif" text-anchor="middle">
    <pattern id="blocks" width="64" height="64" patternUnits="userSpaceOnUse">
      <rect width="64" height="64" fill="#FFFDF9"/><rect x="3" y="3" width="58" height="58" rx="6" fill="#EFE7DC"/>
    </pattern>
    <rect width="${SIZE}" height="${SIZE}" fill="url(#blocks)"/>
    ${labels.map(({ name, x, y }) => html`<text x="${x}" y="${y + 18}" font-size="14" font-weight="600" fill="#5C463C">${name}</text>`)}
    <text x="288" y="292" font-size="11" fill="#73594D">Demo map</text>
  </svg>`.markup;
}
