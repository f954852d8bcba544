import type { Feature } from '../platform/feature';
import { buyerRoutes } from './buyerRoutes';
import { closeFinished, declineUnanswered } from './deadlines';

export { createOrder, type OrderDraft } from './create';
export { closeOrder } from './money';
export { bakerUserIdOf, findOrder, lockOrder } from './queries';
export { findSeat } from './seats';
export type { OrderRow } from './tables';
export { orderChanged, statusChanged, transition, type OrderChange } from './transition';
export { actionsFor, buyerView, historyOf, sharesContact } from './views';

export const orders: Feature = { routes: buyerRoutes, sweeps: [declineUnanswered, closeFinished] };
