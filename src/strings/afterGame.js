import { count, grouped, listed } from './phrases';

const ORDINALS = [null, 'first', 'second', 'third', 'fourth'];

const SIDE_WORDS = {
  left: 'left',
  center: 'center',
  right: 'right',
  stick: 'stick side',
  offStick: 'off-stick',
};

const ROW_OR_SIDE_WORDS = {
  high: 'high',
  mid: 'in at mid height',
  low: 'low',
  left: "to the shooter's left",
  center: 'down the middle',
  right: "to the shooter's right",
  stick: 'to the stick side',
  offStick: 'to the off-stick side',
};

export const stats = {
  saves: 'Saves',
  goalsAgainst: 'GA',
  shots: 'SOG',
  savePct: 'Save %',
  ggs: 'GGS',
  // These label the rows of a table.
  names: {
    games: 'Games played',
    record: 'Team record in games played',
    saves: 'Saves',
    goalsAgainst: 'Goals against',
    shots: 'Shots on goal',
    savePct: 'Save %',
    clearPct: 'Clear %',
    minutes: 'Minutes',
    gaa: 'GAA',
    manDownSavePct: 'Man-down save %',
    shouldSaveShare: 'Should-save share of goals',
    ggsPerGame: 'GGS a game',
  },
  savesCounted: (number) => count(number, 'save'),
  goals: (number) => count(number, 'goal'),
  outOf: (part, whole) => `${part}/${whole}`,
  saved: (savePct) => (savePct === null ? 'No shots' : `${savePct.toFixed(1)}% saved`),
  line: (saves, goalsAgainst, savePct) =>
    `${count(saves, 'save')} · ${goalsAgainst} GA · ${savePct}`,
};

export const benchmarks = {
  game: 'Boys or girls',
  level: 'Level',
  games: { boys: 'Boys / men', girls: 'Girls / women' },
  levels: { youth: 'Youth', high_school: 'High school', college: 'College' },
  bands: { good: 'Good', elite: 'Elite' },
  verdict: (band, whose) => `${band === 'elite' ? '★ Elite' : 'Good'} save % for ${whose}`,
  below: (mark, whose) => `Save % under the ${mark}% mark for ${whose}`,
  tooFewShots: 'Too few shots to judge the save %',
  choose: 'Tap the save % to choose a benchmark',
  ask: 'Whose benchmark should this be compared with?',
};

export const placement = {
  where: 'Where?',
  skip: 'Skip',
  previous: 'Previous',
  clear: 'No placement',
  cage: 'The cage, as the shooter sees it',
  asShooterSees: 'As the shooter sees it',
  zones: {
    high_left: 'High left',
    high_center: 'High center',
    high_right: 'High right',
    mid_left: 'Mid left',
    mid_center: 'Mid center',
    mid_right: 'Mid right',
    low_left: 'Low left',
    low_center: 'Low center',
    low_right: 'Low right',
  },
  sides: {
    left: 'Left',
    center: 'Center',
    right: 'Right',
    stick: 'Stick side',
    offStick: 'Off-stick',
  },
  // A zone has both a height and a side. A whole row or a whole side has only one of them.
  areaInWords(height, side) {
    if (!height || !side) return ROW_OR_SIDE_WORDS[height ?? side];
    return /stick/i.test(side) ? `${SIDE_WORDS[side]} ${height}` : `${height} ${SIDE_WORDS[side]}`;
  },
  mapTitle: (name) => `Shots on ${name}`,
  finding: (goals, placed, area) => `${goals} of ${placed} placed goals went ${area}.`,
  placedCount: (placed, shots) =>
    `${grouped(placed)} of ${count(shots, 'shot')} placed, as the shooter sees the cage. Darker means more goals.`,
  placeShots: (shots) => `Place ${count(shots, 'shot')}`,
  stepTitle: (number, shots) => `Where? Shot ${number} of ${shots}`,
};

export const table = {
  // A screen reader would read "4/5" as a fraction or a date.
  aboutStat(label, value, detail) {
    const figures = detail ? `${value}, ${detail}` : `${value}`;
    return `${label} ${figures.replace('/', ' of ')}. Explain in the Guide`;
  },
  none: (plays) => `None: ${plays.join(', ')}`,
  clears: 'clears',
  manDownShots: 'man-down shots',
  range: (columns, first, last, all) =>
    `${first === last ? first : `${first}–${last}`} of ${all} ${columns}`,
  across: {
    goalies: { columns: 'goalies', previous: 'Previous goalies', next: 'More goalies' },
    seasons: { columns: 'seasons', previous: 'Later seasons', next: 'Earlier seasons' },
  },
};

export const totals = {
  title: 'Season totals',
  table: 'Totals',
  savePctIn: (period) => `Save % in ${period}`,
  started: (starts) => `${starts} started`,
  record: ({ won, lost, tied }) => `${won}–${lost}${tied ? `–${tied}` : ''}`,
  untimed: (games) => `${count(games, 'game lacks', 'games lack')} a time`,
  share: 'Share season line',
};

export const goaliePage = {
  career: 'Career',
  empty: {
    title: 'No finished games yet',
    body: "This goalie's seasons and career will show here after the first game ends.",
  },
};

export const detail = {
  title: 'Game detail',
  thisGame: 'this game',
  total: 'Game total',
  game: 'Game',
  saved: 'saved',
  bench: (names) => `Did not play: ${names.join(', ')}`,
  byPeriod: 'By period',
  periodInWords: ({ label, saves, goalsAgainst }) =>
    `${label}: ${count(saves, 'save')}, ${count(goalsAgainst, 'goal')} against`,
  otherPlays: 'Other plays',
  clears: 'Clears',
  manDownSaves: 'Man-down saves',
  lacksResult: 'No result yet. Add our goals, or confirm that we had none.',
  lacksTime: 'Add the missing time to get minutes and GAA.',
  lacksPeriodLength: 'For minutes and GAA, enter the minutes in a period under Edit game.',
  whyGgs: 'Why this GGS?',
  ggsIntro: 'Each good play adds to the score and each bad one takes away.',
  ggsMark: ({ ggsGood, whose }) =>
    `As a rule of thumb, ${ggsGood} or more in a whole game is good for ${whose}.`,
  ggsInGuide: 'GGS in the Guide',
  timeline: 'Timeline',
  chargedToNobody: (goals) =>
    `${count(goals, 'goal against is', 'goals against are')} charged to no goalie.`,
  untappedGoals: (goals) =>
    goals > 0
      ? `Our score includes ${count(goals, 'goal that was', 'goals that were')} not tapped.`
      : `Our score leaves out ${count(-goals, 'tapped Team Goal')}.`,
  shareSummary: 'Share summary',
  edit: 'Edit game',
  reopen: 'Reopen game',
  reopenTitle: 'Reopen this game?',
  reopenBody: 'It leaves Trends and exports until you end it again.',
  delete: 'Delete game',
  deleteTitle: 'Delete this game?',
  deleteBody: (opponent, plays) =>
    `The game against ${opponent} and its ${count(plays, 'play')} will be gone for good.`,
  gone: 'This game is no longer on this device.',
};

export const history = {
  filters: 'Filters',
  filtersOn: (number) => `Filters (${number} on)`,
  clear: 'Clear filters',
  status: 'Status',
  games: (number) => count(number, 'game'),
  someGames: (shown, total) => `${grouped(shown)} of ${count(total, 'game')}`,
  show: (number) => `Show ${count(number, 'game')}`,
  noMatch: 'No games match these filters',
  emptyTitle: 'No games yet',
  empty: 'Start one from Home and it will be listed here.',
};

export const trends = {
  metric: 'Metric',
  metrics: { savePct: 'Save %', ggs: 'GGS', goalsAgainst: 'Goals Against', saves: 'Saves' },
  span: 'Season or dates',
  allGames: 'All games',
  allTeams: 'All teams',
  dateRange: 'Date range',
  tooFew: 'Play two finished games to see a trend.',
  noGames: 'No finished games in this season or these dates',
  tryAnother: (hasTeam) =>
    `Choose another ${hasTeam ? 'team, another ' : ''}season or other dates.`,
  withoutPoint: (games) =>
    `${count(games, 'game')} with no shots on goal ${games === 1 ? 'has' : 'have'} no Save % point.`,
  pooled: (savePct, saves, shots, games) =>
    `${savePct} over ${count(games, 'game')} (${count(saves, 'save')} on ${count(shots, 'shot')})`,
  chart: (metric, points) => `${metric} line chart with ${points} points, listed below`,
  chartFailed: 'The chart could not be drawn. Its values are listed below.',
  dashedLine: (value, whose) => `Dashed line: ${value}, the mark for ${whose}`,
  benchmarkTeam: (team) =>
    `That is the benchmark of ${team}, which has the most games here. Choose a team to see its games alone.`,
  benchmark: (whose) => `Benchmark: ${whose}`,
  benchmarkTitle: 'Benchmark',
};

export const summary = {
  everyone: 'Everyone',
  send: 'Send',
  copy: 'Copy',
  copied: 'Copied',
  result({ outcome, teamName, opponentName, team, opponent, day, location }) {
    const verb = { won: 'beat', lost: 'lost to', tied: 'tied' }[outcome];
    const meeting = verb ? `${verb} ${opponentName} ${team}–${opponent}` : `played ${opponentName}`;
    return `${teamName} ${meeting} on ${day}${location ? ` at ${location}` : ''}.`;
  },
  shots: (saves, shots, savePct) =>
    shots === 0
      ? 'faced no shots on goal'
      : `made ${count(saves, 'save')} on ${count(shots, 'shot')}, a save percentage of ${savePct}`,
  periods(periods, isInHalves, hasOvertime) {
    const [one, many] = isInHalves ? ['half', 'halves'] : ['quarter', 'quarters'];
    const regulation = `the ${listed(periods.map((period) => ORDINALS[period]))} ${periods.length > 1 ? many : one}`;
    return listed([periods.length > 0 && regulation, hasOvertime && 'overtime'].filter(Boolean));
  },
  goalie: (name, periods, shots) =>
    periods ? `${name} was in goal in ${periods}, and ${shots}.` : `In goal, ${name} ${shots}.`,
  together: (shots) => `Together they ${shots}.`,
  profile: {
    who: (name, teams, gradYear) =>
      `${name}, goalie for ${listed(teams)}${gradYear ? `, class of ${gradYear}` : ''}`,
    games: (games, starts) => `Played ${count(games, 'game')} and started ${grouped(starts)}`,
    record({ won, lost, tied, gameCount }, games) {
      const results = listed([`won ${won}`, `lost ${lost}`, ...(tied ? [`tied ${tied}`] : [])]);
      const among = `the ${count(gameCount, 'game')} whose score was kept`;
      return `The team ${results} of ${gameCount < games ? among : 'them'}`;
    },
    shots: (shots) => shots[0].toUpperCase() + shots.slice(1),
    groundBalls: (number) => `Picked up ${count(number, 'ground ball')}`,
    minutes({ seconds, gameCount }, gaa, games) {
      const odd = seconds % 60 ? ` ${count(seconds % 60, 'second')}` : '';
      const among = gameCount < games ? ` in ${count(gameCount, 'timed game')}` : '';
      return `Played ${count(Math.floor(seconds / 60), 'minute')}${odd}${among}, with a goals against average of ${gaa}`;
    },
  },
};
