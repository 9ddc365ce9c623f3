import { z } from 'zod';
import { strings } from '../../strings';
import { hasOnlyItsPeriods, upgradedGame, withLinesFollowingPlays } from '../game/olderGames';
import { HALVES, OVERTIME } from '../game/periods';
import { MAX_GOALS, scoreOf } from '../game/score';
import {
  activeGoalieOf,
  canPlaceEveryEntry,
  currentPeriodOf,
  isGoalieLine,
  isPeriodLine,
  isPlay,
  MAX_LINES,
  playOf,
  timelineOf,
  withTimeline,
} from '../game/timeline';
import { fields, oneOf, wholeNumber } from '../input/fields';
import { LIMITS } from '../input/limits';
import { idsOf, withoutBlanks } from '../records';
import { EVENT_TYPE_IDS, isShot } from '../stats/eventTypes';
import { PLACEMENTS } from '../stats/placement';
import { statsOf } from '../stats/stats';
import { id, instant, list, optionalFlag, record } from './values';

// How a game and its plays stand in a backup, and the way to and from the form that the app stores.

const period = wholeNumber(1, OVERTIME);
const position = wholeNumber(0, 100_000);
const clock = wholeNumber(0, 60 * (LIMITS.overtimeMinutes + 1)).nullish();
const goals = wholeNumber(0, MAX_GOALS);

/** The fields that only versions 1 and 2 write. They are checked here and read in olderGames.js. */
const OLDER_GAME_FIELDS = {
  goalieChanges: list(
    record({ goalieId: id, period, position, clock, atBreak: optionalFlag }).transform(
      withoutBlanks,
    ),
    LIMITS.eventsPerGame,
  ).nullish(),
  switches: list(record({ goalieId: id, period }), LIMITS.eventsPerGame).nullish(),
  overtimeSeconds: clock,
};

const line = record({
  id: wholeNumber(1, 1_000_000),
  type: oneOf(['goalie', 'period']),
  goalieId: id.nullish(),
  clock,
})
  .refine((entry) => isGoalieLine(entry) === Boolean(entry.goalieId), strings.timeline.notAnEntry)
  .transform(withoutBlanks);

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
    goalieIds: list(id, MAX_LINES),
    // A play stands here as its id, since the file's `events` hold the rest of it.
    timeline: list(
      z.union([z.string(), line], { error: strings.timeline.notAnEntry }),
      MAX_LINES + LIMITS.eventsPerGame,
    ).nullish(),
    ending: record({ period, clock }).transform(withoutBlanks).nullish(),
    periodFormat: oneOf([HALVES]).nullish(),
    periodMinutes: fields.periodMinutes.nullish(),
    teamGoals: goals,
    untappedGoalsAgainst: goals.nullish(),
    isScoreConfirmed: optionalFlag,
    notes: fields.notes.nullish(),
    updatedAt: instant,
    teamName: fields.nameOrBlank.nullish(),
    opponentName: fields.nameOrBlank.nullish(),
    goalieName: fields.nameOrBlank.nullish(),
    ...OLDER_GAME_FIELDS,
  }),
  events: record({
    id,
    gameId: id,
    goalieId: id,
    period,
    createdAt: instant,
    type: oneOf(EVENT_TYPE_IDS),
    placement: oneOf(PLACEMENTS).nullish(),
    position: position.nullish(),
    goalieName: fields.nameOrBlank.nullish(),
  }).refine((play) => !play.placement || isShot(play), {
    path: ['placement'],
    error: strings.rules.shotsOnly,
  }),
};

/** A stored game as a backup's record. Its plays go in the file's `events`. */
export function gameRecordOf(game) {
  const { timeline, tapOrder, untappedGoals, ...others } = game;
  return {
    ...others,
    activeGoalieId: activeGoalieOf(game),
    currentPeriod: currentPeriodOf(game),
    teamGoals: scoreOf(game).team,
    timeline: timeline.map((entry) => (isPlay(entry) ? entry.id : entry)),
  };
}

/** Puts the events in the places of their ids. Where an edited file disagrees with itself, they win. */
function withPlaysInPlace(fromFile, events) {
  const { activeGoalieId, currentPeriod, ...game } = fromFile;
  const eventsById = new Map(events.map((event) => [event.id, event]));
  const listed = game.timeline.map((entry) => (isPlay(entry) ? eventsById.get(entry) : entry));
  const entries = [...new Set([...listed.filter(Boolean), ...events])];
  const stored = withTimeline(
    { ...game, tapOrder: [...eventsById.keys()] },
    entries.map((entry) => (isPlay(entry) ? playOf(entry) : entry)),
  );
  const placed = timelineOf(stored);
  const agrees = (entry, index) =>
    !isPlay(entry) ||
    (entry.goalieId === placed[index].goalieId && entry.period === placed[index].period);
  if (entries.every(agrees)) return stored;
  const asStated = placed.map((entry, index) => (isPlay(entry) ? entries[index] : entry));
  return withLinesFollowingPlays({ ...fromFile, events }, (wanted) =>
    asStated.filter((entry) => entry.period === wanted && !isPeriodLine(entry)),
  );
}

/** A backup's game and its events, in the form that the device stores. */
export function storedGameOf({ teamGoals, ...game }, events) {
  const stored = game.timeline ? withPlaysInPlace(game, events) : upgradedGame({ ...game, events });
  const untapped = teamGoals - statsOf(events).counts.team_goal;
  // Before version 3 a score could not be set below the Team Goals tapped, so there the taps win.
  const isSet = untapped > 0 || (untapped < 0 && game.timeline);
  return isSet ? { ...stored, untappedGoals: untapped } : stored;
}

function isPossibleTimeline(game) {
  const lines = game.timeline.filter((entry) => !isPlay(entry));
  return canPlaceEveryEntry(game) && idsOf(lines).size === lines.length;
}

/** Why a backup's game, called `place`, can't have these events. Null if it can. */
export function faultOf(game, events, place) {
  if (events.length > LIMITS.eventsPerGame)
    return strings.limits.eventsPerGame(LIMITS.eventsPerGame);
  if (!hasOnlyItsPeriods(game, events)) return strings.backup.notHalves(place);
  return game.timeline && !isPossibleTimeline(game) ? strings.timeline.impossible(place) : null;
}
