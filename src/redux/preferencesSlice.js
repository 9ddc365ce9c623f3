import { DEFAULT_BENCHMARK_CHOICE } from '../lacrosse';
import { changeList, patchChange } from '../storage';
import { changesStored, recordsLoaded, stepQueued } from './actions';
import { queueStep } from './saving';

export const PREFERENCES_ID = 'preferences';

const DEFAULTS = {
  id: PREFERENCES_ID,
  ...DEFAULT_BENCHMARK_CHOICE,
  lastFilters: {},
  placementPrompt: 'never',
};

function applyPreferenceChanges(preferences, changes = []) {
  const own = changes.filter((change) => change.kind === 'preferences');
  return own.length > 0 ? changeList([preferences], own)[0] : preferences;
}

export function preferencesReducer(preferences = DEFAULTS, { type, payload }) {
  switch (type) {
    case recordsLoaded.type:
      return applyPreferenceChanges(
        { ...DEFAULTS, ...payload.preferences[0] },
        payload.waitingChanges,
      );
    case stepQueued.type:
    case changesStored.type:
      return applyPreferenceChanges(preferences, payload.changes);
    default:
      return preferences;
  }
}

/** A choice takes effect before it is stored, so a filter can be cleared even if storage is full. */
export const choosePreferences = (choices) =>
  queueStep({ changes: [patchChange('preferences', PREFERENCES_ID, choices)] });
