import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { sessionLapsed, signedIn, signedOut } from './session';
import { slices, type AppState } from './slices';

/** The slices left out start afresh. The store empties the server's data itself. */
const impersonal = ({ settings, api }: AppState): Partial<AppState> => ({ settings, api });

function startingPoint(state: AppState, action: UnknownAction): Partial<AppState> {
  const { session, cart, place } = state;
  if (signedOut.match(action)) {
    return impersonal(state);
  }
  if (sessionLapsed.match(action)) {
    const setAside = session.account ? { userId: session.account.id, slices: { cart, place } } : undefined;
    return { ...impersonal(state), session: { ...session, setAside } };
  }
  // A cart that she has filled since, as a guest, is the newer one.
  if (
    signedIn.match(action) &&
    session.setAside?.userId === action.payload.account.id &&
    cart.lines.length === 0
  ) {
    return { ...state, ...session.setAside.slices };
  }
  return state;
}

/** Keeps one user's things from the next. What a guest has made stays hers when she signs in. */
export const slicesAcrossUsers: Reducer<AppState> = (state, action) =>
  slices(state && startingPoint(state, action), action);
