import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_BENCHMARK_CHOICE } from '../lacrosse';
import { changesStored, recordsLoaded } from './actions';

const DEFAULTS = { id: 'preferences', ...DEFAULT_BENCHMARK_CHOICE, lastFilters: {} };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULTS,
  reducers: {
    preferencesChosen: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, (state, { payload }) => ({ ...DEFAULTS, ...payload.preferences[0] }))
      .addCase(
        changesStored,
        (state, { payload }) =>
          payload.changes.find((change) => change.kind === 'preferences')?.record ?? state,
      ),
});

export const { preferencesChosen } = preferencesSlice.actions;
