import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { cartSlice } from './cart';
import { placeSlice } from './place';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';

/** Everything but the server's data and the token is saved on the device. */
export const slices = combineSlices(api, settingsSlice, sessionSlice, placeSlice, cartSlice);

export type AppState = ReturnType<typeof slices>;
