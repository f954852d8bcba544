import { sql } from 'kysely';

/** Written as the index `buyer_orders_active_first` has it. */
export const IS_ACTIVE = `(status not in ('completed', 'cancelled', 'refunded'))`;

/** No active order is closed. Saying so lets a kitchen's be found through `unclosed_orders`. */
export const isActive = sql.raw<boolean>(`(closed_at is null and ${IS_ACTIVE})`);
