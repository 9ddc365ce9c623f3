import { createSlice } from '@reduxjs/toolkit';

/**
 * What the root shows over any screen: a passing note, a problem to acknowledge, or busy work.
 * `namesakes` are the ids of the last import's new records whose names the device already had.
 */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState: { note: null, problem: null, busy: null, namesakes: [] },
  reducers: {
    noteShown: (state, { payload }) => ({ ...state, note: payload }),
    problemShown: (state, { payload }) => ({ ...state, problem: payload }),
    busyShown: (state, { payload }) => ({ ...state, busy: payload }),
    namesakesShown: (state, { payload }) => ({ ...state, namesakes: payload }),
  },
});

export const { noteShown, problemShown, busyShown, namesakesShown } = messagesSlice.actions;

export const selectMessages = (state) => state.messages;
