import type { Point } from '@homebaker/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Where the cake is going: what Home's address chip shows, and what bakers are matched to. */
export interface Destination extends Point {
  /** "Yaba, Lagos" */
  label: string;
  /** Set when it is one of the buyer's saved addresses. */
  addressId?: string;
}

const initialState: { destination: Destination | null } = { destination: null };

export const placeSlice = createSlice({
  name: 'place',
  initialState,
  reducers: {
    destinationChosen(state, { payload }: PayloadAction<Destination>) {
      state.destination = payload;
    },
  },
});

export const { destinationChosen } = placeSlice.actions;
