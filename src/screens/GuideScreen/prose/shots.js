// The questions about a shot. contents.js describes their fields.

export const stayedOut = {
  id: 'stayedOut',
  title: 'The shot stayed out',
  question: 'Who stopped it?',
  ideas: { stopping: 5, pipe: 5, missing: 5, defender: 2, bodyAndGear: 2, hitting: 2, shot: 2 },
  alongWith: ['easy', 'hard', 'noGoal', 'outOfBounds'],
  mainCases: [
    {
      id: 'save',
      when: ['The goalie,', 'with the stick or any part of the body, even onto the pipe'],
      taps: ['save'],
    },
    { id: 'defender', when: ['One of your defenders,', 'even on the goal line'], taps: [] },
    { id: 'pipe', when: ['The pipe,', 'and the goalie never touched the ball'], taps: [] },
    { id: 'wide', when: ['Nobody:', 'it went wide or high'], taps: [] },
  ],
  otherCases: [
    {
      id: 'caughtWide',
      when: ['It was going wide anyway,', 'and the goalie caught or touched it'],
      taps: [],
    },
    {
      id: 'stuck',
      when: ["It stuck in the goalie's gear,", 'or the goalie fell on it'],
      taps: ['save'],
    },
    {
      id: 'inAfterAll',
      when: ['It went in after all,', 'whatever it hit first'],
      taps: ['goal_against'],
    },
  ],
  note: 'A save stops a shot that would have gone in. It does not matter where the ball goes next.',
};

export const theyScored = {
  id: 'theyScored',
  title: 'The other team scored',
  question: 'Was the shot easy to stop?',
  ideas: { scoring: 7, easy: 5, hard: 5, goal: 4 },
  alongWith: ['shot', 'missedIt', 'pipe', 'defender', 'bodyAndGear', 'hitting'],
  mainCases: [
    {
      id: 'goal_against',
      when: ['No, or you are not sure:', 'an ordinary goal'],
      taps: ['goal_against'],
    },
    {
      id: 'should_save_goal',
      when: ['Yes:', 'this goalie usually stops that shot'],
      taps: ['should_save_goal'],
      note: 'You are the judge. A slow or long shot in plain view that goes in is called a soft goal.',
    },
    {
      id: 'goalWhileShort',
      when: ['No, and your team was a player short', 'for a penalty'],
      taps: ['man_down_goal_against'],
    },
  ],
  otherCases: [
    {
      id: 'deflectedIn',
      when: ['It went in off something:', 'the goalie, a defender or the pipe'],
      taps: ['goal_against'],
    },
    {
      id: 'hardShot',
      when: ['The goalie had little chance:', 'it was very close, tipped or hidden from view'],
      taps: ['goal_against'],
    },
    {
      id: 'fiveHole',
      when: ['It went between the legs,', 'or in on a bounce'],
      taps: ['goal_against'],
      note: 'That alone does not make it a soft goal.',
    },
    {
      id: 'outAfterAll',
      when: ['The goalie kept it out after all,', 'easy or not'],
      taps: ['save'],
    },
    { id: 'ourGoalAfterAll', when: ['It was your team that scored'], taps: ['team_goal'] },
  ],
};

export const whoseGoal = {
  id: 'whoseGoal',
  title: 'You scored, or a goal was unusual',
  question: 'Whose net did it go into?',
  ideas: { ourGoal: 16, oddGoal: 14, accident: 5 },
  alongWith: ['scoring', 'goal', 'defender', 'hitting', 'passing'],
  mainCases: [
    {
      id: 'team_goal',
      when: ['Their net,', 'whoever put it in, even in a penalty'],
      taps: ['team_goal'],
    },
    {
      id: 'ownGoal',
      when: ['Your net, by accident:', 'an own goal, a kick or a stray pass'],
      taps: ['goal_against'],
    },
    {
      id: 'emptyNet',
      when: ['Your net,', 'while the goalie was out of it (an empty net)'],
      taps: ['goal_against'],
      note: 'An official box score charges this goal to no goalie. To match it, skip the tap and add the goal to their score in “End game”.',
    },
  ],
  otherCases: [
    { id: 'theirGoalAfterAll', when: ['Your net, by the other team'], taps: ['goal_against'] },
    {
      id: 'goalieScores',
      when: ['Their net, by your goalie,', 'who ran the ball up the field'],
      taps: ['clear', 'team_goal'],
      note: 'For a long shot from your own end, tap only Team Goal. An assist has no button.',
    },
    {
      id: 'twoPoints',
      when: ['Your net, for two points,', 'as in the pro game'],
      taps: ['goal_against'],
      note: 'Add the second point in “End game”.',
    },
  ],
};

export const afterSave = {
  id: 'afterSave',
  title: 'There was a rebound',
  question: 'What came after the save?',
  ideas: { rebound: 14, next: 2 },
  alongWith: ['stopping', 'scoring', 'goal', 'looseBall'],
  mainCases: [
    { id: 'reboundGoal', when: ['A second shot went in'], taps: ['save', 'goal_against'] },
    { id: 'twoSaves', when: ['A second shot was saved'], taps: ['save', 'save'] },
    {
      id: 'saveAndPickUp',
      when: ['The goalie won the ball', 'with an opponent close by'],
      taps: ['save', 'ground_ball'],
    },
  ],
  otherCases: [
    { id: 'saveAndHold', when: ['The goalie picked it up', 'with nobody near'], taps: ['save'] },
    {
      id: 'saveAndClear',
      when: ['The goalie passed it out,', 'and it reached the attacking end'],
      taps: ['save', 'clear'],
    },
  ],
};

export const penalties = {
  id: 'penalties',
  title: 'There is a penalty or a card',
  question: 'Which team is a player short?',
  ideas: { unevenSides: 14, foul: 8 },
  alongWith: ['stopping', 'scoring', 'goal', 'easy'],
  mainCases: [
    {
      id: 'man_up_save',
      when: ['Yours is short,', 'and the goalie makes a save'],
      taps: ['man_up_save'],
    },
    {
      id: 'man_down_goal_against',
      when: ['Yours is short,', 'and they score with the extra player'],
      taps: ['man_down_goal_against'],
    },
    {
      id: 'theyAreShort',
      when: ['Theirs is short:', 'the penalty is on them'],
      oneOf: ['save', 'goal_against'],
    },
    {
      id: 'bothAreShort',
      when: ['Both have a player off,', 'so the sides are even'],
      oneOf: ['save', 'goal_against'],
    },
  ],
  otherCases: [
    {
      id: 'flagDown',
      when: ['Neither:', 'the penalty has not begun (a flag is down), or it is over'],
      oneOf: ['save', 'goal_against'],
    },
    {
      id: 'softWhileShort',
      when: ['Yours is short,', 'and an easy shot goes in'],
      taps: ['should_save_goal'],
    },
    {
      id: 'penaltyItself',
      when: ['The penalty or card itself,', "even the goalie's own"],
      taps: [],
      note: 'If another goalie goes in while it is served, tap “Switch goalie”.',
    },
  ],
  picture: 'manDown',
  note: 'Man-Up Save and Man-Down Goal Against are for the same situation: the other team is a player up, because yours is a player down.',
};

export const whistle = {
  id: 'whistle',
  title: 'A whistle or the horn sounded',
  question: 'Did the shot count?',
  ideas: { whistle: 14, noGoal: 4, referee: 5, crease: 4, stepping: 3 },
  alongWith: ['scoring', 'goal', 'attacker'],
  mainCases: [
    {
      id: 'shotInTime',
      when: ['Yes:', 'the shot came first, and the referee let it stand'],
      oneOf: ['save', 'goal_against'],
    },
    {
      id: 'lateShot',
      when: ['No:', 'the shot came after play had stopped'],
      taps: [],
    },
    {
      id: 'wavedOff',
      when: ['No:', 'the referee waved the goal off'],
      taps: [],
      note: 'If you have already tapped it, tap “Undo”.',
    },
    { id: 'attackerInCrease', when: ['No:', 'their attacker stepped in the crease'], taps: [] },
  ],
};

export const freePosition = {
  id: 'freePosition',
  title: "A foul near the goal in the girls' game",
  question: 'Which shot was it?',
  ideas: { freePosition: 16, foul: 5, girls: 4 },
  alongWith: ['stopping', 'scoring', 'goal', 'unevenSides', 'whistle'],
  mainCases: [
    {
      id: 'freePositionShot',
      when: ['The free position', 'with even sides. It is also called an 8-meter shot'],
      oneOf: ['save', 'goal_against'],
    },
    {
      id: 'freePositionShort',
      when: ['The free position,', 'while your team is a player short for a card'],
      oneOf: ['man_up_save', 'man_down_goal_against'],
    },
    {
      id: 'shootingSpace',
      when: ['A shot after the whistle', 'for shooting space'],
      taps: [],
      note: 'Play had stopped. Wait for the free position.',
    },
  ],
};

export const unseen = {
  id: 'unseen',
  title: "You didn't see what happened",
  question: 'Did the scoreboard change?',
  ideas: { film: 16, notSeeing: 14, unsure: 5 },
  alongWith: ['stopping', 'scoring', 'goal'],
  mainCases: [
    { id: 'unseenPlay', when: ['No:', 'do not guess at a save'], taps: [] },
    { id: 'unseenGoal', when: ['Yes:', 'their score went up'], taps: ['goal_against'] },
    { id: 'unseenTeamGoal', when: ['Yes:', 'your score went up'], taps: ['team_goal'] },
    {
      id: 'film',
      when: ['You have the game on film'],
      control: 'New game',
      note: 'Set its date to the day of the game, and tap as you watch. Pause when you like: the app runs no clock.',
    },
  ],
};
