import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Toast {
  message: string;
  severity: 'success' | 'warning' | 'error';
}

const initialState: { latest: Toast | null; open: boolean; count: number } = {
  latest: null,
  open: false,
  count: 0,
};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: ({ count }, { payload }: PayloadAction<Toast>) => ({
      latest: payload,
      open: true,
      count: count + 1,
    }),
    toastClosed: (state) => ({ ...state, open: false }),
  },
});

export const { toastShown, toastClosed } = toastSlice.actions;
