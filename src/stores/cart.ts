import type { CartLine } from '@homebaker/domain/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { lines: CartLine[] } = { lines: [] };

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartStarted: (_state, { payload }: PayloadAction<CartLine>) => ({ lines: [payload] }),
    cartEmptied: () => initialState,
  },
});

export const { cartStarted, cartEmptied } = cartSlice.actions;
