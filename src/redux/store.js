import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { everythingDeleted } from './actions';
import { gamesReducer } from './gamesSlice';
import { liveSessionReducer } from './liveSessionSlice';
import { readStorage } from './loadThunks';
import { messagesSlice } from './messagesSlice';
import { preferencesReducer } from './preferencesSlice';
import { goaliesSlice, seasonsSlice, teamsSlice } from './rosterSlices';

import { storageStatusReducer } from './storageStatusSlice';

// The slices that a tap changes use plain reducers, because Immer would walk and freeze each game.
const slicesReducer = combineReducers({
  teams: teamsSlice.reducer,
  goalies: goaliesSlice.reducer,
  seasons: seasonsSlice.reducer,
  games: gamesReducer,
  preferences: preferencesReducer,
  storage: storageStatusReducer,
  live: liveSessionReducer,
  messages: messagesSlice.reducer,
});

// The screen hears of a tap when its write finishes, so the figures and the toast are drawn together.
// If the write takes longer than this timeout, the figures are drawn first.
const DRAW_ONCE = { type: 'timer', timeout: 50 };

const rootReducer = (state, action) =>
  slicesReducer(everythingDeleted.match(action) ? undefined : state, action);

/** `device` is what storage/device.js connects, or a stand-in. Thunks get it as their third argument. */
export function createAppStore(device) {
  // redux-persist only rehydrates. Left to write, it would replace unreadable data with none.
  const persistConfig = {
    key: 'root',
    getStoredState: async () => rootReducer(undefined, await readStorage(device.database)),
    storage: { setItem: async () => {} },
    whitelist: [],
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    devTools: false,
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: DRAW_ONCE }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...device, nextWrite: { current: null } } },
        // Both checks walk every event on every tap in a development build such as Expo Go's.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = persistStore(store);
  // Unless it is paused, redux-persist would start a timer on every tap.
  persistor.pause();
  return { store, persistor };
}
