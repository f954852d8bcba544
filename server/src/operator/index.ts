import type { Feature } from '../platform/feature';
import { setBakerStatus } from './bakerStatus';

export const operator: Feature = {
  routes(api, ctx) {
    api.route('POST /operator/bakers/:id/status', ({ viewer, params, body }) =>
      setBakerStatus(ctx, viewer, params.id, body),
    );
  },
};
