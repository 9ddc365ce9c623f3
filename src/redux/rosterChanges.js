import { dequal } from 'dequal/lite';
import { timeOfChangeTo, usesRecord, withoutBlanks } from '../lacrosse';
import { mergeChange, patchChange, putChange, removeChange } from '../storage';
import { refuseWhileMissing } from './loadThunks';
import { selectGames, selectGoalies } from './selectors';

// The storage changes that add, edit and remove teams, goalies and seasons. Only adding and editing
// move a record's `updatedAt`, by which an import tells the later of two copies.

/** The change that adds a record that the user has just made. */
export function rosterAddition(kind, fields) {
  const now = new Date().toISOString();
  return putChange(kind, withoutBlanks({ ...fields, createdAt: now, updatedAt: now }));
}

/** The changes that set some fields of a record. There are none if it already has those values. */
export function rosterEdits(kind, record, fields) {
  if (dequal(withoutBlanks({ ...record, ...fields }), record)) return [];
  const updatedAt = timeOfChangeTo(record);
  const isRenamed = ['name', 'label'].some(
    (field) => field in fields && fields[field] !== record[field],
  );
  return [
    patchChange(kind, record.id, {
      ...fields,
      updatedAt,
      ...(isRenamed && { renamedAt: updatedAt }),
    }),
  ];
}

/** The changes that remove a record that no game uses. A team's goalies go to `intoId`, or to none. */
export const rosterRemoval = (state, { kind, fromId, intoId }) => [
  removeChange(kind, { id: fromId }),
  ...selectGoalies(state)
    .filter((goalie) => kind === 'teams' && goalie.teamId === fromId)
    .map((goalie) => patchChange('goalies', goalie.id, { teamId: intoId })),
];

/** The changes that remove a record and give its games to `intoId`. A season's may go to none. */
export function rosterHandover(state, merge) {
  const { kind, fromId, intoId } = merge;
  // An unreadable game would be left pointing at nothing.
  refuseWhileMissing(state, (name) => name !== 'preferences');
  const moved = ({ id }) =>
    kind === 'seasons' ? patchChange('games', id, { seasonId: intoId }) : mergeChange(id, merge);
  const games = selectGames(state).filter((game) => usesRecord(game, kind, fromId));
  return [...games.map(moved), ...rosterRemoval(state, merge)];
}
