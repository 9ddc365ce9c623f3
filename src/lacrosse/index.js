export {
  formatDay,
  formatDayAndTime,
  formatTime,
  placeOutside,
  seasonAround,
  seasonOn,
  toDay,
  toInstant,
  toJsDate,
  toLocalMinute,
} from './dates';
export { byId, groupBy, oncePerRecord, withoutBlanks } from './records';
export { UserError } from './UserError';

export { buildBackup } from './backup/buildBackup';
export { describeConflict } from './backup/describeConflict';
export { gamesNotBackedUp, lastBackupAfterExport } from './backup/lastBackup';
export { mergeBackup } from './backup/mergeBackup';
export { parseBackup } from './backup/parseBackup';
export { previewImport } from './backup/previewImport';
export { recoverRoster } from './backup/recoverRoster';

export {
  canChangeFormat,
  mergeInGame,
  mustStayOn,
  nextChangeTime,
  patchGame,
  withGoalieList,
} from './game/game';
export { withGoalieFor, withGoalieFrom, withGoaliesReplaced, withSwitch } from './game/goalieEdits';
export { describeMoment, describePlace } from './game/inWords';
export { formatClock, lacksTime, minutesOf } from './game/minutes';
export { countInOtherPeriod, playsReassigned } from './game/moves';
export { upgradedGame } from './game/olderGames';
export {
  withEarlierPeriodThrough,
  withNextPeriod,
  withNextPeriodFrom,
  withoutLastPeriod,
} from './game/periodEdits';
export {
  formatPeriods,
  HALVES,
  OVERTIME,
  periodAfter,
  periodLabel,
  periodsOf,
} from './game/periods';
export {
  indexOfPlace,
  withCorrectedPlay,
  withMissedPlay,
  withoutPlay,
  withPlayMovedTo,
  withPlayTapped,
} from './game/playEdits';
export { kindOfPlay, repeatsEndingWith } from './game/repeats';
export {
  fieldsForScore,
  formatScore,
  isScoreKept,
  MAX_GOALS,
  outcomeOf,
  runningScores,
  scoreOf,
} from './game/score';
export { isFinal, isInProgress, STATUS } from './game/status';
export {
  endOfGame,
  goaliesWhoPlayed,
  hasTime,
  lastPeriodPlayed,
  periodsInCage,
  playedIn,
  relieverFor,
  starterOf,
  stintFrom,
  stintsOf,
} from './game/stints';
export {
  endingsOnOffer,
  nearestBreaks,
  refusalOfEnding,
  refusalOfLineTime,
  refusalOfTime,
  withLineAtBreak,
} from './game/timeEdits';
export {
  activeGoalieOf,
  canPlaceEveryEntry,
  currentPeriodOf,
  eventsOf,
  findEntry,
  indexOfEntry,
  isGoalieLine,
  isPeriodLine,
  isPlay,
  MAX_LINES,
  playOf,
  shownTimelineOf,
  startingWith,
  timelineOf,
  withEntryFields,
  withoutEntry,
  withTimeline,
} from './game/timeline';

export { daysInOrder } from './input/fields';
export {
  clockAsTyped,
  gameForm,
  goalieForm,
  seasonForm,
  teamForm,
  typedClock,
} from './input/forms';
export { isLargerThan, LIMITS, MAX_BACKUP_BYTES } from './input/limits';

export { buildCsv } from './reports/csv';
export {
  compareText,
  countFilters,
  describeFilters,
  distinctLocations,
  filterGames,
  finalGames,
  NO_SEASON,
  oldestFirst,
} from './reports/filters';
export { careerOf, gamesByGoalie, seasonTotals } from './reports/seasonTotals';
export { buildSeasonSummary, buildSummary } from './reports/summary';
export { axisTicks, dateLabels, METRICS, MIN_TREND_POINTS, trendOf } from './reports/trends';

export { timeOfChangeTo } from './roster/changeTimes';
export { survivorOfMerge } from './roster/merging';
export { isolated, nameKey, splitName } from './roster/names';
export {
  gamesJoining,
  goalieName,
  isOwnTeam,
  namesakeGroups,
  nameWithJersey,
  recordNamed,
  ROSTER_KINDS,
  rosterNames,
  seasonLabel,
  teamName,
  usesRecord,
} from './roster/roster';

export {
  BENCHMARK_GAMES,
  benchmarkFor,
  BENCHMARKS,
  benchmarkStatedBy,
  DEFAULT_BENCHMARK_CHOICE,
  isBenchmarkChosen,
  MIN_SHOTS_FOR_BAND,
  savePctVerdict,
} from './stats/benchmarks';
export {
  EVENT_TYPE_IDS,
  EVENT_TYPES,
  GRID_ROWS,
  isGoaliePlay,
  isShot,
  playLabel,
  shotOf,
  typesOfShot,
} from './stats/eventTypes';
export {
  HEIGHTS,
  PLACEMENT_PROMPTS,
  placementAt,
  shotMapOf,
  sideFor,
  SIDES,
  unplacedShots,
} from './stats/placement';
export {
  eventsOfGoalie,
  formatGaa,
  formatNumber,
  formatPercent,
  formatSigned,
  formatStatLine,
  gameStats,
  ggsItems,
  goalieStats,
  NO_FIGURE,
  statsFromCounts,
  statsOf,
  sum,
} from './stats/stats';
