// The app's wording, nested by screen. The plays' names are in lacrosse/eventTypes.js, and the
// Guide's prose is in screens/GuideScreen/prose.

const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');
const count = (number, one, many = `${one}s`) => `${grouped(number)} ${number === 1 ? one : many}`;
const excerpt = (value) => {
  if (typeof value === 'object') return Array.isArray(value) ? 'a list' : 'a record';
  const text = JSON.stringify(value);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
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
    plays: (number) => count(number, 'play'),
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
    clearPct: 'Clear %',
    ggs: 'GGS',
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
    forWhom: (whose) => `for ${whose}`,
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
    noGamesTitle: 'Ready for game day',
    noGames: 'Finished games appear here. First time keeping stats? The Guide takes a minute.',
  },

  forms: {
    discardTitle: 'Discard your changes?',
    discardBody: 'What you entered here has not been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
    fixFields: 'Check the marked fields above.',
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
    scoreboard: (score, period, opponent) =>
      `Score ${score}, ${period}, ${opponent}. Change period`,
    undo: 'Undo',
    undoWhat: (label, goalie) => (goalie ? `${label} · ${goalie}` : label),
    nothingToUndo: 'nothing left',
    undoLimit: (limit) => `limit: ${limit} in a row`,
    putBack: 'Put back',
    allPlays: 'All plays',
    latestPlays: 'Latest plays',
    noPlays: 'No plays yet',
    recentShots: (shots) => `Recent shots, oldest first: ${shots.join(', ') || 'none yet'}`,
    shotsAppearHere: 'Recent shots appear here',
    announcement: (toast, savePct) =>
      `${toast}. ${savePct === null ? 'No shots yet' : `Save percentage ${savePct}`}.`,
    gameFull: 'This play was not recorded',
    endTitle: 'End this game?',
    endBody: (team, score, opponent) => `${team} ${score} ${opponent}\n\nYou can reopen it later.`,
    keepRecording: 'Keep recording',
    fromRoster: 'Add from the roster',
    periodTitle: (period) => `Now in ${period}`,
    goBackTo: (period) => `Return to ${period}`,
    periodHelp: 'Plays keep the period they were tapped in. To move one, tap the latest plays.',
    firstPeriod: 'This is the first period. Period + moves to the next.',
    playsHint: 'Tap a play to change or delete it.',
    editTitle: 'Change this play',
    play: 'Play',
    period: 'Period',
    applyEdit: 'Change play',
    deletePlay: 'Delete play',
    toast: {
      recorded: (label, repeats) => (repeats > 1 ? `${label} ×${repeats}` : label),
      undone: (label) => `Undid ${label}`,
      deleted: (label) => `Deleted ${label}`,
      putBack: (label) => `Restored ${label}`,
      corrected: (label) => `Changed to ${label}`,
      switched: (name) => `Now in goal: ${name}`,
      period: (period) => `Now in ${period}`,
    },
  },

  detail: {
    title: 'Game detail',
    total: 'Game total',
    savesOfShots: 'saves / shots',
    inCage: (periods) => `In the cage: ${periods}`,
    didNotPlay: 'Did not play',
    aboutStat: (label, value) => `${label} ${value}. Explain in the Guide`,
    whyGgs: 'Why this GGS?',
    ggsOf: (name) => `GGS for ${name}`,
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
      `The game against ${opponent} and its ${plays} will be gone for good.`,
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
    tooFewShots: 'A game with no shots on goal has no Save % point.',
    pooled: (savePct, saves, shots, games) =>
      `${savePct} over ${count(games, 'game')} (${count(saves, 'save')} on ${count(shots, 'shot')})`,
    chart: (metric, points) => `${metric} line chart with ${points} points, listed below`,
    chartFailed: 'The chart could not be drawn. Its values are listed below.',
    dashedLine: (value, whose) => `Dashed line: ${value}, good for ${whose}`,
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
    save: 'Save team',
  },

  goalieForm: {
    newTitle: 'New goalie',
    editTitle: 'Edit goalie',
    name: 'Goalie name',
    jersey: 'Jersey number',
    gradYear: 'Graduation year',
    team: 'Team',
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
    privacy: 'Your data lives only on this device; a backup is the way to move it.',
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
    shareFailed: (detail) => `The file could not be shared (${detail}).`,
  },

  summary: {
    final: 'Final',
    total: 'Total',
    line: ({ saves, shots, savePct, goalsAgainst, ggs }) =>
      shots === 0
        ? `no shots faced, GGS ${ggs}`
        : `${count(saves, 'save')} on ${count(shots, 'shot')} (${savePct}), ${goalsAgainst} GA, GGS ${ggs}`,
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
    copyDetails: (plays, changed) => `${count(plays, 'play')}, last changed ${changed}`,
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
