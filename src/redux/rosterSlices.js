import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { changeList } from '../storage';
import { changesStored, recordsLoaded } from './actions';

const adapter = createEntityAdapter();

function rosterSlice(kind) {
  const { selectAll } = adapter.getSelectors();
  return createSlice({
    name: kind,
    initialState: adapter.getInitialState(),
    selectors: { selectAll },
    extraReducers: (builder) =>
      builder
        .addCase(recordsLoaded, (state, { payload }) => adapter.setAll(state, payload[kind]))
        .addCase(changesStored, (state, { payload }) => {
          const changes = payload.changes.filter((change) => change.kind === kind);
          if (changes.length > 0) adapter.setAll(state, changeList(selectAll(state), changes));
        }),
  });
}

export const teamsSlice = rosterSlice('teams');
export const goaliesSlice = rosterSlice('goalies');
export const seasonsSlice = rosterSlice('seasons');
