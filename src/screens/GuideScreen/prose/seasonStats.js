import { strings } from '../../../strings';

/** A stat's id is that of its row in Season totals, which links to it. */
export const seasonStats = [
  {
    id: 'totals',
    title: 'Where are the totals?',
    text: 'Tap a goalie in Roster for each season and the career. “Season totals” in Trends compares goalies.',
    ideas: { totals: 7 },
  },
  {
    id: 'games',
    text: 'Finished games in which the goalie had any time in the cage. A start is a game that this goalie began.',
    ideas: { gamesPlayed: 9 },
  },
  {
    id: 'record',
    text: "The team's wins, losses and ties in the games that the goalie played in, for however long. A game whose score was not kept is left out.",
    ideas: { record: 7 },
  },
  {
    id: 'minutes',
    text: 'Time in the cage. It is known when the game has a period length, and there is a time for each moment that this goalie went in or came out. A change at a break needs no time. Add the others in “End game”, or later under “Score and times”.',
    ideas: { minutes: 7, gaa: 4 },
  },
  {
    id: 'gaa',
    title: 'GAA: goals against average',
    text: 'The goals that the goalie lets in for each full game of playing time. 4 goals in 24 minutes of a 48-minute game is 8.00. Only games with known minutes count.',
    formula: 'GA ÷ (minutes played ÷ minutes in a full game)',
    ideas: { gaa: 12 },
  },
  {
    id: 'manDownSavePct',
    text: 'Save % while your team is a player short. An easy shot that goes in is tapped as Should-Save Goal even then, so it is not in this figure.',
    formula: 'Man-Up Saves ÷ (Man-Up Saves + Man-Down Goals Against)',
  },
  {
    id: 'shouldSaveShare',
    text: 'How many of the goals came from shots that the goalie usually stops.',
    formula: 'Should-Save Goals ÷ GA',
  },
  {
    id: 'ggsPerGame',
    text: 'The average GGS. A game counts as one even if the goalie played only part of it.',
    formula: 'GGS ÷ games played',
  },
  {
    id: 'savePctByPeriod',
    title: 'Save % by period',
    text: 'All the shots in that period, added up over the games. Q is a quarter, H is a half and OT is overtime. Where some games were in halves, quarters are added up into halves.',
  },
].map((stat) => ({ title: strings.stats.names[stat.id], ...stat }));
