import { strings } from '../../strings';
import { EVENT_TYPE_IDS, isShot } from '../stats/eventTypes';
import { fields, oneOf, wholeNumber } from '../input/fields';
import { withEveryGoalie } from '../game/game';
import { LIMITS } from '../input/limits';
import { fitsHalves, HALVES, isInHalves, OVERTIME } from '../game/periods';
import { PLACEMENTS } from '../stats/placement';
import { withoutBlanks } from '../records';
import { scoreOf } from '../game/score';
import { statsOf } from '../stats/stats';
import { timelineOf } from '../game/timeline';
import { upgradedGame } from '../game/versionOne';
import { id, instant, list, optionalFlag, record } from './values';

// How a game and its plays stand in a backup, and the way to and from the form that the app stores.

const period = wholeNumber(1, OVERTIME);
const position = wholeNumber(0, 100_000);
const clock = wholeNumber(0, 60 * (LIMITS.overtimeMinutes + 1));

/** The one list of a play's fields. Everything else copies a play whole. */
const PLAY_FIELDS = {
  id,
  gameId: id,
  goalieId: id,
  period,
  createdAt: instant,
  type: oneOf(EVENT_TYPE_IDS),
  placement: oneOf(PLACEMENTS).nullish(),
  position: position.nullish(),
};

const goalieChange = record({
  goalieId: id,
  period,
  position,
  clock: clock.nullish(),
  atBreak: optionalFlag,
}).transform(withoutBlanks);

export const GAME_SCHEMAS = {
  games: record({
    id,
    teamId: id,
    opponentId: id,
    seasonId: id.nullish(),
    startedAt: instant,
    location: fields.location.nullish(),
    homeAway: fields.homeAway,
    status: fields.status,
    currentPeriod: period,
    activeGoalieId: id,
    goalieIds: list(id),
    goalieChanges: list(goalieChange).nullish(),
    // Version 1's form of the changes.
    switches: list(record({ goalieId: id, period })).nullish(),
    periodFormat: oneOf([HALVES]).nullish(),
    periodMinutes: fields.periodMinutes.nullish(),
    overtimeSeconds: clock.nullish(),
    teamGoals: wholeNumber(0, 2 * LIMITS.eventsPerGame),
    notes: fields.notes.nullish(),
    updatedAt: instant,
    teamName: fields.nameOrBlank.nullish(),
    opponentName: fields.nameOrBlank.nullish(),
    goalieName: fields.nameOrBlank.nullish(),
  }),
  events: record({ ...PLAY_FIELDS, goalieName: fields.nameOrBlank.nullish() }).refine(
    (play) => !play.placement || isShot(play),
    { path: ['placement'], error: strings.rules.shotsOnly },
  ),
};

/** A stored game as a backup's record. Its plays go in the file's `events`. */
export function gameRecordOf(game) {
  const { events, untappedGoals, ...others } = game;
  return { ...others, teamGoals: scoreOf(game).team };
}

/** A backup's game and its events, in the form that the device stores. */
export function storedGameOf({ teamGoals, ...game }, events) {
  const untapped = teamGoals - statsOf(events).counts.team_goal;
  const stored = withoutBlanks({
    ...game,
    untappedGoals: untapped > 0 ? untapped : undefined,
    // The edits rely on the changes being in timeline order.
    goalieChanges: game.goalieChanges && timelineOf({ ...game, events: [] }),
    events,
  });
  return withEveryGoalie(upgradedGame(stored));
}

/** The goalies whom a backup's game puts in the cage. */
export const goaliesPutIn = (game) =>
  (game.goalieChanges ?? game.switches ?? []).map((line) => line.goalieId);

/** Why a backup's game, called `place`, can't have these events. Null if it can. */
export function faultOf(game, events, place) {
  if (events.length > LIMITS.eventsPerGame)
    return strings.limits.eventsPerGame(LIMITS.eventsPerGame);
  return isInHalves(game) && !fitsHalves({ ...game, events })
    ? strings.backup.notHalves(place)
    : null;
}
