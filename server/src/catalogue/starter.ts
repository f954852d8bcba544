import { SHAPES } from '@homebaker/domain';
import { drawingFromCode } from '@homebaker/domain/drawing';
import type { Db } from '../platform/database';
import { STARTER_PRODUCTS } from './starterProducts';

/** Adds the starter products whose names are not taken, and gives how many. */
export async function loadStarterCatalogue(db: Db): Promise<number> {
  const taken = new Set(
    (await db.selectFrom('products').select('name').execute()).map(product => product.name),
  );
  const rows = STARTER_PRODUCTS.filter(product => !taken.has(product.name)).map(
    ({ drawingCode, ...product }) => ({
      ...product,
      shapes: product.unit === null ? [...SHAPES] : [],
      egglessPossible: product.unit === null,
      drawing: JSON.stringify(drawingFromCode(drawingCode)),
    }),
  );
  if (rows.length > 0) {
    await db.insertInto('products').values(rows).execute();
  }
  return rows.length;
}
