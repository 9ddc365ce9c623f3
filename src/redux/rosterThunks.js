import { gamesJoining, survivorOfMerge, UserError } from '../lacrosse';
import { patchChange, putChange } from '../storage';
import { strings } from '../strings';
import { noteShown } from './messagesSlice';
import { choosePreferences } from './preferencesSlice';
import { rosterAddition, rosterEdits, rosterHandover, rosterRemoval } from './rosterChanges';
import { storeChanges, whileBusy } from './saving';
import {
  selectGameCount,
  selectGames,
  selectMayBeInAGame,
  selectRecord,
  selectSeasons,
} from './selectors';

/** Another browser tab may have deleted the record. */
function existingRecord(state, kind, id) {
  const record = selectRecord(state, kind, id);
  if (!record) throw new UserError(strings.storage.recordMissing);
  return record;
}

const editsTo = (state, kind, id, fields) =>
  rosterEdits(kind, existingRecord(state, kind, id), fields);

/** A new season is active if no other is, and takes in the games in its dates that have none. */
function additionOf(state, kind, fields) {
  if (kind !== 'seasons') return [rosterAddition(kind, { archived: false, ...fields })];
  const active = !selectSeasons(state).some((season) => season.active);
  return [
    rosterAddition(kind, { active, ...fields }),
    ...gamesJoining(fields, selectGames(state)).map((game) =>
      patchChange('games', game.id, { seasonId: fields.id }),
    ),
  ];
}

/** The record is there already if an earlier save of the same form landed late. */
const addRecord =
  (kind, fields) =>
  async (dispatch, getState, { newId }) => {
    const { id = newId() } = fields;
    const added = await dispatch(
      storeChanges((state) =>
        selectRecord(state, kind, id)
          ? editsTo(state, kind, id, fields)
          : additionOf(state, kind, { id, ...fields }),
      ),
    );
    if (added && kind === 'seasons') {
      dispatch(noteShown(strings.seasonForm.added(selectGameCount(getState(), kind, id))));
    }
    return added ? id : null;
  };

/**
 * Adds a team, goalie or season, or sets the given fields of record `id`. Resolves to its id, or
 * null on failure.
 */
export const saveRecord = (kind, fields, id) => async (dispatch) => {
  if (!id) return dispatch(addRecord(kind, fields));
  const saved = await dispatch(storeChanges((state) => editsTo(state, kind, id, fields)));
  return saved ? id : null;
};

/** For the team `teamId`, or with none for every team that states no benchmark of its own. */
export const chooseBenchmark = (teamId, choice) =>
  teamId
    ? saveRecord('teams', choice, teamId)
    : choosePreferences({ ...choice, benchmarkChosen: true });

/** Deletes a team or goalie, or archives one that a game may use. */
export const retireRecord = (kind, id) =>
  storeChanges(
    (state) =>
      selectMayBeInAGame(state, kind, id)
        ? editsTo(state, kind, id, { archived: true })
        : rosterRemoval(state, { kind, fromId: id }),
    strings.storage.notDeleted,
  );

function mergeChanges(state, kind, fromId, intoId) {
  const [from, into] = [fromId, intoId].map((id) => existingRecord(state, kind, id));
  return [
    ...rosterHandover(state, { kind, fromId, intoId }),
    putChange(kind, survivorOfMerge(from, into)),
  ];
}

/** Gives every game of one team, goalie or season to another, and deletes the first. */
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
      (state) => rosterHandover(state, { kind: 'seasons', fromId: id }),
      strings.storage.notDeleted,
    ),
  );

/** A blank id leaves no season active. Each device has its own, so this is no edit of a season. */
export const setActiveSeason = (id) =>
  storeChanges((state) =>
    selectSeasons(state).map((season) =>
      patchChange('seasons', season.id, { active: season.id === id }),
    ),
  );
