import { createSlice } from '@reduxjs/toolkit';

export const checkoutSlice = createSlice({ name: 'checkout', initialState: {}, reducers: {} });
