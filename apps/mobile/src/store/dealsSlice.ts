import { createSlice } from '@reduxjs/toolkit';

export const dealsSlice = createSlice({ name: 'deals', initialState: {}, reducers: {} });
