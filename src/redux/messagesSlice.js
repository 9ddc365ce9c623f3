import { createSlice } from '@reduxjs/toolkit';

/** What the root shows over any screen: a passing note, a problem to acknowledge, or busy work. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { note: null, problem: null, busy: null },
  reducers: {
    noteShown: (state, { payload }) => ({ ...state, note: payload }),
    problemShown: (state, { payload }) => ({ ...state, problem: payload }),
    busyShown: (state, { payload }) => ({ ...state, busy: payload }),
  },
});

export const { noteShown, problemShown, busyShown } = messagesSlice.actions;

export const selectMessages = (state) => state.messages;
