import type { Db } from '../platform/database';
import type { CityRow } from './tables';

export const liveCities = (db: Db): Promise<CityRow[]> =>
  db.selectFrom('cities').selectAll().where('isLive', '=', true).orderBy('name').execute();
