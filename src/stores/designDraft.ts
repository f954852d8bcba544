import { createSlice } from '@reduxjs/toolkit';

export const designDraftSlice = createSlice({ name: 'designDraft', initialState: {}, reducers: {} });
