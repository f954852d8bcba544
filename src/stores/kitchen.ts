import { createSlice } from '@reduxjs/toolkit';

export const kitchenSlice = createSlice({ name: 'kitchen', initialState: {}, reducers: {} });
