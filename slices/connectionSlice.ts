import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    setOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { setOnline } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
