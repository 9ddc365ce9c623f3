import { strings } from '../../../strings';

// Running a game and fixing it. `control` is a button that records no play.

const { switchGoalie, nextPeriod, allPlays, undo } = strings.live;

export const running = [
  {
    id: 'goalieChange',
    title: 'Another goalie goes in',
    control: switchGoalie,
    text: 'Later plays go to the new goalie. At a break, Period + offers the swap.',
    words: 'another goalie comes in third substitute sub backup swap injured hurt relief',
  },
  {
    id: 'newPeriod',
    title: 'A quarter or half ends',
    control: nextPeriod,
    text: 'Choose quarters or halves in New game. A timeout or a running clock needs no tap.',
    words: 'halftime next period break timeout running clock mercy rule',
  },
  {
    id: 'secondOvertime',
    title: 'A second overtime starts',
    taps: [],
    text: 'Stay in OT. It covers every overtime.',
    words: 'double triple OT overtime sudden death sudden victory',
  },
  {
    id: 'shootout',
    title: 'A shootout settles a tie',
    taps: [],
    text: "Shots outside normal play would skew save %. Put the result in the game's notes.",
    words: 'braveheart tiebreaker tournament',
  },
  {
    id: 'stepAway',
    title: 'You have to put the phone away',
    control: strings.live.leave,
    text: 'Every tap is already stored. Resume game is on Home, even after a restart.',
    words: 'pause battery died rain delay lightning phone call',
  },
];

export const fixing = [
  {
    id: 'wrongTap',
    title: 'You just tapped the wrong play',
    control: undo,
    text: 'It names the play that it will take. Put back reverses it.',
    words: 'mistake oops accident wrong button tapped twice',
  },
  {
    id: 'olderPlay',
    title: 'An older play is wrong',
    control: allPlays,
    text: 'Tap the play, then change or delete it. After the game, reopen it first.',
    words: 'edit correct remove earlier mistake',
  },
  {
    id: 'missedPlay',
    title: 'You missed a play',
    control: allPlays,
    text: 'Tap the play that came after it, then "Add a missed play". The + beside a period adds one at its end.',
    words: 'forgot to tap insert add later',
  },
  {
    id: 'missedSwitch',
    title: 'You missed a goalie switch, or started the wrong goalie',
    control: allPlays,
    text: 'Tap the first play after the change, then the name with "went in". Every play from there moves over.',
    words: 'forgot to switch wrong starter late sub',
  },
  {
    id: 'missedPeriod',
    title: 'You missed Period +',
    control: allPlays,
    text: 'Tap the first play of the new period, then the period with "began".',
    words: 'forgot to change the quarter wrong period',
  },
  {
    id: 'earlyPeriod',
    title: 'You tapped Period + by mistake',
    control: strings.live.takeBack,
    text: 'It appears beside the new period. Later, tap the period at the top to go back. Undo would take a play instead.',
    words: 'too early previous quarter go back',
  },
];
