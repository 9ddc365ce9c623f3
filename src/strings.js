// The app's wording, nested by screen. The plays' names are in lacrosse/eventTypes.js, and the
// Guide's prose is in screens/GuideScreen/prose.

const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const count = (number, one, many = `${one}s`) => `${grouped(number)} ${number === 1 ? one : many}`;
const excerpt = (value) => {
  if (typeof value === 'object') return Array.isArray(value) ? 'a list' : 'a record';
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
};

const listed = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
const ORDINALS = [null, 'first', 'second', 'third', 'fourth'];
const SIDE_WORDS = {
  left: 'left',
  center: 'center',
  right: 'right',
  stick: 'stick side',
  offStick: 'off-stick',
};

const KIND_NAMES = {
  teams: 'Team',
  goalies: 'Goalie',
  seasons: 'Season',
  games: 'Game',
  events: 'Event',
};

export const strings = {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    ok: 'OK',
    done: 'Done',
    edit: 'Edit',
    delete: 'Delete',
    retry: 'Retry',
    tryAgain: 'Try again',
    none: 'None',
    any: 'Any',
    guide: 'Guide',
    goalie: 'Goalie',
    opponent: 'Opponent',
    season: 'Season',
    noSeason: 'No season',
    location: 'Location',
    from: 'From',
    to: 'To',
    unnamed: 'No name',
    unknownTeam: 'Unknown team',
    unknownGoalie: 'Unknown goalie',
    archived: (name) => `${name} (archived)`,
    withJersey: (name, jersey) => (jersey === undefined ? name : `${name} #${jersey}`),
    versus: (homeAway, opponent) => `${homeAway === 'away' ? 'at' : 'vs'} ${opponent}`,
    moreFor: (name) => `More for ${name}`,
    clearField: (label) => `Clear ${label}`,
    notSet: 'Not set',
    didNotPlay: 'Did not play',
    against: (opponent) => `Against ${opponent}`,
    days: (from, to) => (from && to ? `${from} to ${to}` : from ? `From ${from}` : `Until ${to}`),
    results: { won: 'Won', lost: 'Lost', tied: 'Tied' },
    statuses: { in_progress: 'In progress', final: 'Final' },
    outcomes: {
      in_progress: 'In progress',
      won: 'Final · Won',
      lost: 'Final · Lost',
      tied: 'Final · Tied',
    },
    homeAway: { home: 'Home', away: 'Away' },
  },

  stats: {
    saves: 'Saves',
    goalsAgainst: 'GA',
    shots: 'SOG',
    savePct: 'Save %',
    ggs: 'GGS',
    // As the rows of a table.
    names: {
      games: 'Games played',
      record: 'Won–lost–tied',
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
    outOf: (part, whole) => `${part} of ${whole}`,
    saved: (savePct) => (savePct === null ? 'No shots' : `${savePct.toFixed(1)}% saved`),
    line: (saves, goalsAgainst, savePct) =>
      `${count(saves, 'save')} · ${goalsAgainst} GA · ${savePct}`,
  },

  benchmarks: {
    game: 'Game',
    level: 'Level',
    games: { boys: 'Boys / men', girls: 'Girls / women' },
    levels: { youth: 'Youth', high_school: 'High school', college: 'College' },
    bands: { good: 'Good', elite: 'Elite' },
    verdict: (band, whose) => `${band === 'elite' ? '★ Elite' : 'Good'} for ${whose}`,
    below: (mark, whose) => `Under the ${mark}% mark for ${whose}`,
    tooFewShots: 'Too few shots to compare',
    choose: 'Tap the save % to choose a benchmark',
    ask: 'Whose benchmark should this be compared with?',
  },

  tabs: { Home: 'Home', History: 'History', Trends: 'Trends', Roster: 'Roster' },

  home: {
    title: 'Goalie Stats',
    newGame: 'New game',
    resume: 'Resume game',
    emptyPrompt: 'Add your team and a goalie to start.',
    addTeam: 'Add team',
    addGoalie: 'Add goalie',
    recent: 'Recent games',
    backupReminder: (games) =>
      `${count(games, 'finished game')} since your last backup. A new or reset phone starts empty without one.`,
    noGamesTitle: 'Ready for game day',
    noGames: 'Finished games appear here. First time keeping stats? The Guide takes a minute.',
  },

  forms: {
    discardTitle: 'Discard your changes?',
    discardBody: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    fixFields: 'Check the marked fields above.',
    minutes: 'Minutes',
    seconds: 'Seconds',
    duplicate: (name, isArchived) =>
      `You already have "${name}"${isArchived ? ' in the archive' : ''}.`,
    optional: (label) => `${label} (optional)`,
  },

  gameForm: {
    newTitle: 'New game',
    editTitle: 'Edit game',
    team: 'Your team',
    startedAt: 'Date and time',
    homeAway: 'Home or away',
    goalies: 'Goalies',
    lockedGoalies: 'A goalie who has plays or is in the cage stays on the game.',
    starter: 'Starting goalie',
    periods: 'Periods',
    quarters: 'Quarters',
    halves: 'Halves',
    periodMinutes: 'Minutes in a period',
    overtime: 'Time played in overtime',
    outsideSeason: {
      after: (season, day) => `${season} ended on ${day}. Check the season.`,
      before: (season, day) => `${season} starts on ${day}. Check the season.`,
    },
    notes: 'Notes',
    start: 'Start game',
    save: 'Save changes',
  },

  live: {
    leave: 'Leave',
    endGame: 'End game',
    switchGoalie: 'Switch goalie',
    nextPeriod: 'Period +',
    weScored: 'We scored',
    gameTotal: 'Game',
    changePeriod: (period) => `${period}. Change period`,
    undo: 'Undo',
    undoWhat: (label, goalie) => (goalie ? `${label} · ${goalie}` : label),
    nothingToUndo: 'nothing left',
    undoLimit: (limit) => `limit: ${limit} in a row`,
    putBack: 'Put back',
    allPlays: 'All plays',
    takeBack: 'Take back',
    putIn: (name) => `Put in ${name}`,

    noPlays: 'No plays yet',
    announcement: (toast, savePct) =>
      `${toast}. ${savePct === null ? 'No shots yet' : `Save percentage ${savePct}`}.`,
    gameFull: 'This play was not recorded',
    endTitle: 'End this game?',
    endBody: (team, score, opponent) => `${team} ${score} ${opponent}\n\nYou can reopen it later.`,
    keepRecording: 'Keep recording',
    fromRoster: 'Add from the roster',
    periodTitle: (period) => `Now in ${period}`,
    goBackTo: (period) => `Return to ${period}`,
    periodHelp: 'Plays keep the period they were tapped in. To move some, open All plays.',
    firstPeriod: 'This is the first period. Period + moves to the next.',

    toast: {
      recorded: (label, repeats) => (repeats > 1 ? `${label} ×${repeats}` : label),
      undone: (label) => `Undid ${label}`,
      deleted: (label) => `Deleted ${label}`,
      putBack: (label) => `Restored ${label}`,
      corrected: (label) => `Changed to ${label}`,
      edited: (label) => `Edited ${label}`,
      added: (label) => `Added ${label}`,
      takenBack: 'Taken back',
      switched: (name) => `Now in goal: ${name}`,
      inGoal: (name) => `In goal: ${name}`,
      wentIn: (name) => `${name} went in`,
      changeRemoved: 'Change removed',
      noClock: 'Time cleared',
      period: (period) => `Now in ${period}`,
      periodMoved: (period) => `Start of ${period} moved`,
      moved: (plays) => `${count(plays, 'play')} moved`,
    },
  },

  editor: {
    listHint: 'Tap a line to fix it, or + to add a missed play.',
    title: 'Change this play',
    play: 'Play',
    period: 'Period',
    apply: 'Change play',
    deletePlay: 'Delete play',
    before: 'Or, just before this play:',
    beforeThis: (what) => `${what} before this play`,
    began: (period) => `${period} began`,
    addPlay: 'Add a missed play',
    addTitle: 'Which play was missed?',
  },

  timeline: {
    change: (name, isStart) => `${name} ${isStart ? 'started' : 'went in'}`,
    left: (clock) => `${clock} left`,
    played: (clock) => `${clock} played`,
    addTo: (period) => `Add a missed play to ${period}`,
    clock: 'Time left on the scoreboard',
    overtimeClock: 'Time played in overtime by then',
    clockHint: 'For minutes and GAA. A change at a break needs none.',
    removeChange: 'Remove change',
    moveHint: 'To move this change, tap the first play after it really happened.',
    reopenHint: 'To change who was in, reopen the game.',
  },

  placement: {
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
    zoneInWords: (height, side) =>
      /stick/i.test(side) ? `${SIDE_WORDS[side]} ${height}` : `${height} ${SIDE_WORDS[side]}`,
    mapTitle: (name) => `Shots on ${name}`,
    finding: (goals, placed, zone) => `${goals} of ${placed} placed goals went ${zone}.`,
    placedCount: (placed, shots) =>
      `${grouped(placed)} of ${count(shots, 'shot')} placed, as the shooter sees the cage. Darker means more goals.`,
    placeShots: (shots) => `Place ${count(shots, 'shot')}`,
    stepTitle: (number, shots) => `Where? Shot ${number} of ${shots}`,
  },

  totals: {
    title: 'Season totals',
    savePctIn: (period) => `Save % in ${period}`,
    share: 'Share season line',
  },

  detail: {
    title: 'Game detail',
    total: 'Game total',
    savesOfShots: 'Saves/SOG',
    bench: (names) => `Did not play: ${names.join(', ')}`,
    byPeriod: 'By period',
    totals: 'Totals',
    minutesLack: {
      periodLength: 'For minutes and GAA, enter the minutes in a period under Edit game.',
      goalieChanges:
        'Minutes and GAA are not known, because this game was imported without its goalie changes.',
      ending: 'Minutes and GAA are not known, because this game ended before its last period.',
      overtimeLength: 'For minutes and GAA, enter the time played in overtime under Edit game.',
      clock:
        "For minutes and GAA, tap each mid-period goalie change below and enter the scoreboard's time.",
      clockOrder:
        'Minutes and GAA are not known, because the times of the goalie changes below are out of order.',
    },
    aboutStat: (label, value) => `${label} ${value}. Explain in the Guide`,
    whyGgs: 'Why this GGS?',
    ggsIntro: 'Each good play adds to the score and each bad one takes away.',
    ggsInGuide: 'GGS in the Guide',
    timeline: 'Timeline',
    untappedGoals: (number) =>
      `The score includes ${count(number, 'imported team goal')} with no play.`,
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
  },

  history: {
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
  },

  trends: {
    metric: 'Metric',
    metrics: { savePct: 'Save %', ggs: 'GGS', goalsAgainst: 'Goals Against', saves: 'Saves' },
    span: 'Season or dates',
    allGames: 'All games',
    dateRange: 'Date range',
    tooFew: 'Play two finished games to see a trend.',
    noGames: 'No finished games in this season or these dates',
    tryAnother: 'Choose another season or other dates.',
    withoutPoint: (games) =>
      `${count(games, 'game')} with no shots on goal ${games === 1 ? 'has' : 'have'} no Save % point.`,
    pooled: (savePct, saves, shots, games) =>
      `${savePct} over ${count(games, 'game')} (${count(saves, 'save')} on ${count(shots, 'shot')})`,
    chart: (metric, points) => `${metric} line chart with ${points} points, listed below`,
    chartFailed: 'The chart could not be drawn. Its values are listed below.',
    dashedLine: (value, whose) => `Dashed line: ${value}, the mark for ${whose}`,
    benchmark: (whose) => `Benchmark: ${whose}`,
    benchmarkTitle: 'Benchmark',
  },

  roster: {
    sections: {
      own: 'Your teams',
      goalies: 'Goalies',
      opponent: 'Opponents',
      archived: 'Archived',
    },
    add: { own: 'Add team', goalies: 'Add goalie', opponent: 'Add opponent' },
    empty: {
      own: 'Add the team you keep stats for.',
      goalies: 'Add each goalie you track.',
      opponent: 'Add opponents here, or type one when you start a game.',
    },
    kinds: { own: 'Your team', goalies: 'Goalie', opponent: 'Opponent' },
    mergeInto: 'Merge into…',
    mergeWhich: (name) => `Merge ${name} into…`,
    mergeTitle: (name, into) => `Merge ${name} into ${into}?`,
    mergeBody: (games, into) =>
      `${count(games, 'game')} will move to ${into}, and the two become one. This cannot be undone.`,
    merge: 'Merge',
    merging: 'Merging…',
    merged: 'Merged.',
    notMerged: 'Nothing was merged',
    classOf: (year) => `Class of ${year}`,
    archive: 'Archive',
    restore: 'Restore',
    deleteTitle: (name) => `Delete ${name}?`,
    deleteBody: 'This cannot be undone.',
    archiveTitle: (name) => `Archive ${name}?`,
    archiveBody:
      'Saved games use this name, so it is archived instead of deleted. It stays in those games, leaves the pickers, and can be restored.',
  },

  teamForm: {
    newTitle: 'New team',
    editTitle: 'Edit team',
    name: 'Team name',
    kind: 'Kind',
    kinds: { own: 'Your team', opponent: 'Opponent' },
    benchmarkHint:
      "Your team's game and level choose the benchmark that its goalies are compared with.",
    save: 'Save team',
  },

  goalieForm: {
    newTitle: 'New goalie',
    editTitle: 'Edit goalie',
    name: 'Goalie name',
    jersey: 'Jersey number',
    gradYear: 'Graduation year',
    team: 'Team',
    hand: 'Top hand',
    hands: { right: 'Right', left: 'Left' },
    save: 'Save goalie',
  },

  seasonForm: {
    newTitle: 'New season',
    editTitle: 'Edit season',
    label: 'Season name',
    startDate: 'Start date',
    endDate: 'End date',
    save: 'Save season',
  },

  settings: {
    title: 'Settings',
    seasons: 'Seasons',
    noSeasons: 'Add a season to group games. New games join the active one.',
    addSeason: 'Add season',
    active: (label) => `${label} · Active`,
    setActive: 'Set active',
    setInactive: 'Make inactive',
    benchmarks: 'Benchmarks',
    data: 'Your data',
    benchmarksHint: 'For teams that have no game and level of their own in Roster.',
    deleteSeasonBody: 'Its games stay, in no season.',
    placement: 'Shot placement',
    opensCage: 'Open the cage by itself',
    prompts: { never: 'Never', goals: 'After goals', shots: 'After every shot' },
    privacy:
      'Your data lives only on this device. It is kept out of iCloud and Google backups, so a new phone starts empty. Export a backup to move or keep it.',
    finishedGames: (games) => count(games, 'finished game'),
    exportCsv: 'Export CSV',
    whichGames: 'Export which games?',
    allGames: 'All games',
    currentFilters: 'Current filters',
    exportBackup: 'Export full backup',
    deleteAll: 'Delete all data',
    deleteTitle: 'Delete all data?',
    deleteBody:
      'Every team, goalie, season and game goes for good. Only a backup can bring them back.',
    deleteWord: 'DELETE',
    deleteField: 'Type DELETE to confirm',
    deleteConfirm: 'Delete everything',
    deleting: 'Deleting…',
    deleted: 'All data deleted.',
    notErased: {
      title: 'Not fully erased yet',
      body: "Your data is gone from the app, but the device's storage did not remove all of it. The app finishes that the next time it starts.",
    },
  },

  exports: {
    notExported: 'Nothing was exported',
    incomplete: 'This export is incomplete',
    leftOut: (values) =>
      `It leaves out what couldn't be read: ${values}. Keep your earlier backups, and see the notice on Home.`,
    noRows: 'There are no finished games to export yet.',
    noMatchingRows: 'No finished games match the current filters.',
    shareFailed: (detail) => `It could not be shared (${detail}).`,
  },

  summary: {
    everyone: 'Everyone',
    send: 'Send',
    copy: 'Copy',
    copied: 'Copied',
    result({ outcome, teamName, opponentName, team, opponent, day, location }) {
      const verb = { won: 'beat', lost: 'lost to', tied: 'tied' }[outcome];
      const place = location ? ` at ${location}` : '';
      return `${teamName} ${verb} ${opponentName} ${team}–${opponent} on ${day}${place}.`;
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
    season: ({ span, name, gameCount, shots, won, lost, tied }) =>
      `${span && `${span}: `}${name} played ${count(gameCount, 'game')} in goal and ${shots}. The team ${listed([`won ${won}`, `lost ${lost}`, ...(tied ? [`tied ${tied}`] : [])])}.`,
  },

  backup: {
    import: 'Import backup',
    reading: 'Reading the backup…',
    importing: 'Importing…',
    confirmTitle: 'Import this backup?',
    countLine: ({ kind, added, changed, same }) =>
      `${KIND_NAMES[kind]}s: ${grouped(added)} new, ${grouped(changed)} changed, ${grouped(same)} the same`,
    conflicts: (games) =>
      `The file and this device have different copies of ${count(games, 'game')}. Choose which to keep; the later one is marked.`,
    fileCopy: 'In the file',
    deviceCopy: 'On this device',
    copyDetails: (plays, changed) => `${count(plays, 'play')}. Last changed\n${changed}`,
    leftOut: (plays) => `Left out: ${count(plays, 'play')} whose game is not in the file.`,
    confirmNote: 'Anything that is only on this device stays.',
    confirm: 'Import',
    imported: 'Backup imported.',
    notImported: 'Nothing was imported',
    unreadable: (detail) => `The file could not be opened (${detail}).`,
    invalid: "This file isn't a valid backup.",
    notJson: 'It is incomplete or not JSON. Use the file as it was exported, in UTF-8.',
    otherFormat: 'It is in another format, not one that this app exports.',
    newerVersion: 'It comes from a newer version of the app. Update the app, then import it.',
    theFile: 'The file',
    place: (kind, number) => `${KIND_NAMES[kind]} ${grouped(number)}`,
    badField: (place, field, found, rule) =>
      found === undefined || found === null
        ? `${place}${field && `: ${field}`} is missing.`
        : `${place}${field && `: ${field}`} is ${excerpt(found)}. ${rule}`,
    repeatedId: (place, id) => `${place} has a repeated id, ${id}.`,
    borrowedId: (id) => `A play has a repeated id, ${id}, which another game on this device uses.`,
    notHalves: (place) => `${place} is in halves, but has a third or fourth period.`,
    strayEvent: (place) =>
      `${place} belongs to a game that is neither in the file nor on this device.`,
    placeholderTeam: (number) => `Team ${number}`,
    placeholderGoalie: (number) => `Goalie ${number}`,
  },

  rules: {
    blank: "A name is required. It can't be blank.",
    tooLong: (limit) => `Too long: use at most ${grouped(limit)} characters.`,
    garbled: 'It has an unreadable character, as when a file is not saved as UTF-8.',
    wholeNumber: (min, max) => `Use a whole number from ${min} to ${max}.`,
    oneOf: (values) => `It must be one of: ${values.join(', ')}.`,
    day: 'Enter a real date.',
    dayAndTime: 'Enter a date and a time.',
    endBeforeStart: 'The end date is before the start date.',
    clock: 'Use whole minutes up to 99, and seconds up to 59.',
    withinPeriod: (minutes) => `A period in this game is ${count(minutes, 'minute')}.`,
    gameAndLevel: 'Choose both the game and the level, or neither.',
    shotsOnly: 'Only a save or a goal against can have one.',
    chooseTeam: 'Choose your team.',
    chooseGoalie: 'Choose at least one goalie.',
    text: 'It must be text.',
    id: 'It must be an id.',
    flag: 'It must be true or false.',
    instant: 'It must be a time with its zone, like 2026-04-11T15:00:00Z.',
    record: 'It must be a record.',
    list: 'It must be a list.',
  },

  limits: {
    eventsPerGame: (limit) => `A game holds at most ${grouped(limit)} plays.`,
    backupToRead: (limit) => `This file is over the ${limit} MB limit for a backup.`,
    backupParts: (records, values) =>
      `It is over the limit of ${grouped(records)} records or ${grouped(values)} values.`,
    backupToWrite: (limit) =>
      `The backup would be over the ${limit} MB limit. Delete some old games first.`,
  },

  storage: {
    retrying: "Couldn't save, retrying",
    waiting: (number) => `${count(number, 'tap')} not saved`,
    fullInBrief: 'Storage is full',
    keepOpen: 'Keep the app open',
    notSaved: 'Not saved',
    notDeleted: 'Nothing was deleted',
    playsFirst: (cause) => `Some taps are still waiting to be saved. ${cause}`,
    slow: "The device's storage is not answering.",
    values: (games, lists) => [...(games ? [count(games, 'game')] : []), ...lists].join(', '),
    needsMissing: (values) =>
      `This needs stored data that couldn't be read: ${values}. See the notice on Home.`,
    recordMissing: 'It is no longer stored on this device.',
    held: 'The stored copy is damaged, but the app still has it whole.',
    heldInBrief: 'Stored copy damaged',
    heldTitle: 'Some stored data is damaged',
    heldBody: (values) =>
      `Damaged: ${values}. The app still has a whole copy. Store it before you close the app.`,
    storeCopy: 'Store this copy',
    full: 'Storage is full. Export a backup, then delete old games to make room.',
    failed: (detail) => `The device's storage did not respond${detail ? ` (${detail})` : ''}.`,
    damaged: "It would change stored data that couldn't be read. See the notice on Home.",
    gameMissing: 'The game is no longer stored on this device.',
    valueTooLarge: 'It is over the 1.9 MB limit for one game or one list.',
    newerVersion: 'Your data was stored by a newer version of the app. Update the app to open it.',
    loadFailedTitle: "Couldn't read your data",
    loadFailedBody: (cause) => `${cause} Nothing has been changed or erased.`,
    damagedTitle: "Some data couldn't be read",
    damagedBody: (values) =>
      `Unreadable: ${values}. It is left untouched, and missing from totals and new backups. Everything else works.`,
    discard: 'Discard unreadable data',
    discardTitle: 'Discard the unreadable data?',
    discardBody: 'It will be gone for good. You can then import an earlier backup to get it back.',
  },

  crash: {
    title: 'Something went wrong on this screen',
    body: 'Your saved games are safe.',
  },
};
