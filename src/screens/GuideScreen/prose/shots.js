// Situations around a shot. `taps` are plays, in order, and their effect is computed from them.
// `words` are what else a scorer might search for. An id that is an event type is where its figure
// in Game Detail leads.

export const stayedOut = [
  {
    id: 'save',
    title: 'The goalie stops a shot that would have gone in',
    taps: ['save'],
    text: 'With stick, body or helmet, and wherever the ball goes next.',
    words: 'save stop stuffed kick foot leg chest head facemask bounce shot saved it out of bounds',
  },
  {
    id: 'pipe',
    title: 'It hits the pipe and stays out',
    taps: [],
    text: 'The goalie did not stop it, so it is not a shot on goal.',
    words: 'post crossbar cross bar iron ping frame',
  },
  {
    id: 'wide',
    title: 'It goes wide or high',
    taps: [],
    words: 'miss missed shot over the cage off target side of the net',
  },
  {
    id: 'caughtWide',
    title: 'The goalie catches a shot that was going wide',
    taps: [],
    text: 'It would not have gone in, so it is no save.',
    words: 'caught off target grabs missing',
  },
  {
    id: 'block',
    title: 'A defender blocks it',
    taps: [],
    text: "A block is not the goalie's save, even on the goal line.",
    words: 'blocked shot teammate defenseman defender stops it soak',
  },
  {
    id: 'ontoPipe',
    title: 'The goalie tips it onto the pipe or over the cage',
    taps: ['save'],
    text: 'If it was going in before the touch.',
    words: 'deflects post crossbar tipped out',
  },
  {
    id: 'stuck',
    title: "A shot sticks in the goalie's gear, or is trapped in the crease",
    taps: ['save'],
    text: 'Holding a ball just stopped is part of the save.',
    words: 'lodged stuck pads jersey covers sits on',
  },
  {
    id: 'twoSaves',
    title: 'A save, then another on the rebound',
    taps: ['save', 'save'],
    words: 'double save two saves second shot',
  },
  {
    id: 'lateShot',
    title: 'A shot taken after the whistle or the horn',
    taps: [],
    text: 'Play had stopped, so neither a save nor a goal counts.',
    words: 'buzzer late dead ball time expired ran out',
  },
];

export const wentIn = [
  {
    id: 'goal_against',
    title: 'The other team scores',
    taps: ['goal_against'],
    text: 'Any goal of theirs that the referee allows, even a pass or a kick that goes in.',
    words: 'opponent they scored conceded allowed let in pass goes in accidentally kicked',
  },
  {
    id: 'should_save_goal',
    title: 'A soft goal that this goalie usually stops',
    taps: ['should_save_goal'],
    text: 'A slow or long shot in plain view. It is your judgment; in doubt, tap Goal Against.',
    words: 'easy weak slow rolled bad goal should have had stoppable',
  },
  {
    id: 'hardShot',
    title: 'A screened, tipped or point-blank shot goes in',
    taps: ['goal_against'],
    text: 'The goalie had little chance, so it is not a soft goal.',
    words:
      'shot tipped by their player could not see doorstep fast break breakaway one on one quick stick',
  },
  {
    id: 'fiveHole',
    title: 'It goes in between the legs, or on a bounce',
    taps: ['goal_against'],
    text: 'Where it went in does not make it soft. Use Should-Save Goal only if this goalie usually stops that shot.',
    words: 'five-hole 5-hole bounce shot skip',
  },
  {
    id: 'deflection',
    title: 'The goalie gets a piece, but it still goes in',
    taps: ['goal_against'],
    text: 'One shot, and it was not stopped.',
    words: 'trickles partial save touched dribbles over the line',
  },
  {
    id: 'pipeIn',
    title: "It goes in off the pipe, a defender or the goalie's back",
    taps: ['goal_against'],
    words: 'post and in bar down ricochet deflected bounced off',
  },
  {
    id: 'rebound',
    title: 'A save, then a goal on the rebound',
    taps: ['save', 'goal_against'],
    text: 'Two shots, two taps.',
    words: 'putback second chance garbage goal',
  },
  {
    id: 'ownGoal',
    title: 'Your own player knocks it in',
    taps: ['goal_against'],
    text: 'Not Team Goal, though scorers call it one. Officially an own goal has no shot; here it counts as one.',
    words: 'own goal own net defender goalie scores on herself himself',
  },
  {
    id: 'emptyNet',
    title: 'They score into an empty net',
    taps: ['goal_against'],
    text: 'It keeps the score right. An official box score charges it to the team.',
    words: 'open net goalie pulled out of the cage ten-man ride',
  },
  {
    id: 'wavedOff',
    title: 'The referee waves the goal off',
    taps: [],
    text: 'Already tapped it? Tap Undo.',
    words: 'no goal disallowed called back illegal stick overturned',
  },
  {
    id: 'attackerInCrease',
    title: 'An attacker steps in the crease',
    taps: [],
    text: 'A goal does not count, and getting the ball is no caused turnover.',
    words: 'crease violation dive goal circle goalie interference',
  },
  {
    id: 'twoPoints',
    title: 'A two-point goal',
    taps: ['goal_against'],
    text: "Only the pro game has them. It is one goal against, so the app's score is a point short.",
    words: 'PLL 2-point two-pointer arc professional',
  },
  {
    id: 'team_goal',
    title: 'Your team scores',
    taps: ['team_goal'],
    text: 'Whoever scores it, also with an extra player or by their own goal.',
    words: 'we scored our goal offense on a man up',
  },
  {
    id: 'goalieScores',
    title: 'The goalie runs the field and scores',
    taps: ['clear', 'team_goal'],
    text: 'For a long shot from your own end, tap only Team Goal. There is no button for an assist.',
    words: 'goalie goal coast to coast assist',
  },
];

export const penalties = [
  {
    id: 'man_up_save',
    title: 'A save while your player is in the penalty box',
    taps: ['man_up_save'],
    words: 'their EMO extra-man power play man-down save shorthanded penalty kill',
  },
  {
    id: 'man_down_goal_against',
    title: 'A goal while your player is in the penalty box',
    taps: ['man_down_goal_against'],
    text: 'Also with two or more players off.',
    words: 'their EMO extra-man power play man-up goal shorthanded two men down',
  },
  {
    id: 'softShort',
    title: 'A soft goal while man-down',
    taps: ['should_save_goal'],
    text: 'When both fit, Should-Save wins.',
    words: 'easy goal during a penalty both',
  },
  {
    id: 'weHaveExtra',
    title: 'A save while your team has the extra player',
    taps: ['save'],
    text: 'A goal then is a plain Goal Against too.',
    words: 'our EMO our power play we are man-up their penalty',
  },
  {
    id: 'flagDown',
    title: 'A goal with a flag down, or just after the penalty ends',
    taps: ['goal_against'],
    text: 'The sides were even. So are they when each team has a player off.',
    words: 'delayed penalty slow whistle released expired even strength',
  },
  {
    id: 'goaliePenalty',
    title: 'The goalie gets a penalty or a card',
    taps: [],
    text: 'Tap Switch goalie if another goalie goes in while it is served.',
    words: 'keeper foul slash sent off serves',
  },
];

export const girlsGame = [
  {
    id: 'freePositionSave',
    title: 'A free-position shot is saved',
    taps: ['save'],
    text: 'A foul inside the 8-meter arc gives the attacker a clear lane. It is still an ordinary shot.',
    words: '8 meter 8m eight meter shooting space girls women',
  },
  {
    id: 'freePositionGoal',
    title: 'A free-position shot goes in',
    taps: ['goal_against'],
    text: 'It is man-down only while one of your players is off the field.',
    words: '8 meter 8m eight meter goal penalty shot girls women',
  },
  {
    id: 'cardSave',
    title: 'A save while your player is off for a card',
    taps: ['man_up_save'],
    text: 'A goal then is Man-Down Goal Against. The card itself gets no tap.',
    words: 'yellow card green card red card woman-down player-down',
  },
  {
    id: 'draw',
    title: 'A draw or a faceoff is won or lost',
    taps: [],
    text: "It is not the goalie's play.",
    words: 'draw control face-off',
  },
];
