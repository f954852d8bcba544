import { cityAt, MINUTE_MS, type Point } from '@homebaker/domain';
import type { Api } from '../platform/api';
import type { Context } from '../platform/context';
import { areaAround, findPlaces } from '../providers/mapbox';
import { countAgainst, type RateLimit } from '../system';
import { liveCities } from './cities';

const LOOK_UPS: RateLimit = {
  name: 'place look-ups',
  max: 300,
  windowMs: 5 * MINUTE_MS,
  message: 'That is a lot of address searches. Try again in five minutes.',
};

/** The city is ours, by coordinates, and empty where we do not serve. Without Mapbox the district is the city. */
export async function areaAt(ctx: Context, point: Point): Promise<{ city: string; district: string }> {
  const [cities, area] = await Promise.all([
    liveCities(ctx.db),
    areaAround(ctx, point).catch(() => undefined),
  ]);
  const city = cityAt(cities, point)?.name ?? '';
  return { city, district: area?.district ?? area?.town ?? city };
}

/** "Yaba". It calls Mapbox, so not inside a transaction, and it never fails because of Mapbox. */
export const districtAt = async (ctx: Context, point: Point): Promise<string> =>
  (await areaAt(ctx, point)).district;

const labelOf = (...names: (string | undefined)[]): string =>
  [...new Set(names.filter(Boolean))].slice(0, 2).join(', ');

export function areaRoutes(api: Api, ctx: Context): void {
  api.route('GET /places/search', async ({ query: { q, lat, lng }, viewer, request }) => {
    await countAgainst(ctx, LOOK_UPS, viewer?.id ?? request.ip);
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const [cities, found] = await Promise.all([liveCities(ctx.db), findPlaces(ctx, q, near)]);
    return {
      items: found.map(place => {
        const city = cityAt(cities, place);
        return {
          ...place,
          label: labelOf(place.name, place.district, city?.name ?? place.town),
          isServed: city !== undefined,
        };
      }),
    };
  });

  api.route('GET /places/at', async ({ query: point, viewer, request }) => {
    await countAgainst(ctx, LOOK_UPS, viewer?.id ?? request.ip);
    const { city, district } = await areaAt(ctx, point);
    return { ...point, label: labelOf(district, city) || 'Your location', isServed: city !== '' };
  });
}
