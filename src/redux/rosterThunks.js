import { UserError, usesRecord, withoutBlanks } from '../lacrosse';
import { mergeChange, patchChange, putChange, removeChange } from '../storage';
import { strings } from '../strings';
import { gamePatch } from './gameThunks';
import { refuseWhileMissing } from './loading';
import { noteShown } from './messagesSlice';
import { choosePreferences } from './preferencesSlice';
import { storeChanges, whileBusy } from './saving';
import {
  selectGames,
  selectGoalies,
  selectMayBeInAGame,
  selectRecord,
  selectSeasons,
} from './selectors';

function startingFields(state, kind) {
  if (kind === 'seasons') return { active: !selectSeasons(state).some((season) => season.active) };
  return { archived: false, createdAt: new Date().toISOString() };
}

/** Another browser tab may have deleted it. */
function existingRecord(state, kind, id) {
  const record = selectRecord(state, kind, id);
  if (!record) throw new UserError(strings.storage.recordMissing);
  return record;
}

/**
 * Adds a team, goalie or season, or sets the given fields of record `id`. Resolves to its id, or
 * null on failure.
 */
export const saveRecord =
  (kind, fields, id) =>
  async (dispatch, getState, { newId }) => {
    const recordId = id ?? newId();
    const saved = await dispatch(
      storeChanges((state) => [
        id
          ? patchChange(kind, existingRecord(state, kind, id).id, fields)
          : putChange(
              kind,
              withoutBlanks({ id: recordId, ...startingFields(state, kind), ...fields }),
            ),
      ]),
    );
    return saved ? recordId : null;
  };

/** For the team `teamId`, or with none for every team that states no benchmark of its own. */
export const chooseBenchmark = (teamId, choice) =>
  teamId
    ? saveRecord('teams', choice, teamId)
    : choosePreferences({ ...choice, benchmarkChosen: true });

/** The changes that move a team's goalies to `teamId`, or to no team. */
const moveGoalies = (state, kind, fromId, teamId) =>
  selectGoalies(state)
    .filter((goalie) => kind === 'teams' && goalie.teamId === fromId)
    .map((goalie) => patchChange('goalies', goalie.id, { teamId }));

/** Deletes a team or goalie, or archives one that a game may use. */
export const retireRecord = (kind, id) =>
  storeChanges(
    (state) =>
      selectMayBeInAGame(state, kind, id)
        ? [patchChange(kind, id, { archived: true })]
        : [removeChange(kind, { id }), ...moveGoalies(state, kind, id, undefined)],
    strings.storage.notDeleted,
  );

/** Every game that uses a record. An unreadable one would be left pointing at nothing. */
function gamesUsing(state, kind, id) {
  refuseWhileMissing(state, (name) => name !== 'preferences');
  return selectGames(state).filter((game) => usesRecord(game, kind, id));
}

function mergeChanges(state, kind, fromId, intoId) {
  const [from, into] = [fromId, intoId].map((id) => existingRecord(state, kind, id));
  return [
    ...gamesUsing(state, kind, fromId).flatMap((game) => [
      mergeChange(game.id, { kind, fromId, intoId }),
      gamePatch(game),
    ]),
    ...moveGoalies(state, kind, fromId, intoId),
    // Details that only the merged record had are kept.
    putChange(kind, { ...from, ...into, archived: from.archived && into.archived }),
    removeChange(kind, from),
  ];
}

/** Gives every game of one team or goalie to another, and deletes the first. All or nothing. */
export const mergeRecords = (kind, fromId, intoId) =>
  whileBusy(strings.roster.merging, async (dispatch) => {
    const merged = await dispatch(
      storeChanges((state) => mergeChanges(state, kind, fromId, intoId), strings.roster.notMerged),
    );
    if (merged) dispatch(noteShown(strings.roster.merged));
  });

/** Its games stay, in no season. */
export const deleteSeason = (id) =>
  whileBusy(
    strings.settings.deleting,
    storeChanges(
      (state) => [
        ...gamesUsing(state, 'seasons', id).map((game) => gamePatch(game, { seasonId: undefined })),
        removeChange('seasons', { id }),
      ],
      strings.storage.notDeleted,
    ),
  );

/** A blank id leaves no season active. */
export const setActiveSeason = (id) =>
  storeChanges((state) =>
    selectSeasons(state).map((season) =>
      patchChange('seasons', season.id, { active: season.id === id }),
    ),
  );
