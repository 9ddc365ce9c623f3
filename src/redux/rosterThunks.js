import { withOnlyActive, withoutBlanks } from '../lacrosse';
import { explainFailure, putChange, removeChange } from '../storage';
import { strings } from '../strings';
import { noteShown } from './messagesSlice';
import { preferencesChosen } from './preferencesSlice';
import { storeChanges } from './saving';
import { selectGoalies, selectIsInAGame, selectSeasons } from './selectors';

function startingFields(state, kind) {
  if (kind === 'seasons') return { active: !selectSeasons(state).some((season) => season.active) };
  return { archived: false, createdAt: new Date().toISOString() };
}

/** Adds a team, goalie or season, or edits record `id`. Resolves to its id, or null on failure. */
export const saveRecord =
  (kind, fields, id) =>
  async (dispatch, getState, { newId }) => {
    const recordId = id ?? newId();
    const saved = await dispatch(
      storeChanges((state) => {
        const before = state[kind].entities[recordId] ?? startingFields(state, kind);
        return [putChange(kind, withoutBlanks({ id: recordId, ...before, ...fields }))];
      }),
    );
    return saved ? recordId : null;
  };

/** Deletes a team or goalie, or archives one that a game uses. */
export const retireRecord = (kind, record) =>
  storeChanges((state) => {
    if (selectIsInAGame(state, record.id)) return [putChange(kind, { ...record, archived: true })];
    const teamless = selectGoalies(state)
      .filter((goalie) => kind === 'teams' && goalie.teamId === record.id)
      .map(({ teamId, ...goalie }) => putChange('goalies', goalie));
    return [removeChange(kind, record), ...teamless];
  }, strings.storage.notDeleted);

/** A blank id leaves no season active. */
export const setActiveSeason = (id) =>
  storeChanges((state) =>
    withOnlyActive(selectSeasons(state), id).map((season) => putChange('seasons', season)),
  );

/** Takes effect even when it cannot be stored, so that a full store never traps a filter on. */
export const choosePreferences =
  (choices) =>
  async (dispatch, getState, { database, inOrder }) => {
    dispatch(preferencesChosen(choices));
    try {
      await inOrder(() => database.put('preferences', getState().preferences));
    } catch (error) {
      dispatch(noteShown(strings.storage.choiceNotKept(explainFailure(error))));
    }
  };
