// Situations with no shot. The fields are those of shots.js.

export const clears = [
  {
    id: 'clear',
    title: "The goalie's pass or run gets the ball to the attacking end",
    taps: ['clear'],
    text: 'However many teammates carry it on. Tap when it arrives.',
    words: 'successful clear outlet upfield carries ran it over midfield',
  },
  {
    id: 'clearEnds',
    title: 'Where does a clear start and end?',
    taps: ['clear'],
    text: 'It starts when the goalie has the ball. It ends in the attacking box for high-school boys, and in the attacking third for girls. Some scorers use midfield; pick one and keep to it.',
    words: 'midline half field restraining line when does a clear count',
  },
  {
    id: 'saveAndClear',
    title: 'A save, then an outlet that reaches the attack',
    taps: ['save', 'clear'],
    words: 'save and clear fast break pass',
  },
  {
    id: 'failed_clear',
    title: "The goalie's outlet is intercepted or goes out of bounds",
    taps: ['failed_clear'],
    text: 'One tap. Do not add Turnover.',
    words:
      'picked off bad pass threw it away throws it to the other team overthrown giveaway stepped out with the ball',
  },
  {
    id: 'teammateLoses',
    title: 'A teammate loses a clear that the goalie started',
    taps: ['failed_clear'],
    text: 'Also for offside, or for running out of time to clear.',
    words: 'dropped pass ride middie failure to advance 20 seconds',
  },
  {
    id: 'creaseCount',
    title: 'The goalie stays in the crease too long, or steps back in',
    taps: ['failed_clear'],
    text: 'The clear had started, because the goalie had the ball.',
    words: 'crease violation four 4 seconds ten 10 seconds count goal circle',
  },
  {
    id: 'stripped',
    title: 'The goalie is stripped or drops the ball in your own end',
    taps: ['failed_clear'],
    text: 'If they score from it, tap Goal Against next.',
    words: 'checked loses the ball fumble',
  },
  {
    id: 'otherClear',
    title: 'A teammate clears without the goalie',
    taps: [],
    text: 'An official box score counts it for the team. Here only those that the goalie starts count.',
    words: 'defender clears team clear never touched',
  },
  {
    id: 'clearAtHorn',
    title: 'The period ends during a clear',
    taps: [],
    text: 'It was neither made nor lost. After a timeout, the same clear goes on.',
    words: 'horn buzzer quarter runs out while clearing',
  },
];

export const looseBalls = [
  {
    id: 'ground_ball',
    title: 'The goalie wins a loose ball under pressure',
    taps: ['ground_ball'],
    text: 'In the crease or outside it, with an opponent close by.',
    words: 'GB scoop scrum behind the cage rake clamps the ball',
  },
  {
    id: 'uncontested',
    title: 'The goalie picks up a ball with nobody near',
    taps: [],
    words: 'uncontested easy pick-up alone no pressure',
  },
  {
    id: 'saveAndPickUp',
    title: 'A save, then the goalie wins the loose rebound',
    taps: ['save', 'ground_ball'],
    text: 'Only if an opponent contests it. Otherwise it is just the save.',
    words: 'contested pick-up own rebound smothers scoops',
  },
  {
    id: 'interception',
    title: 'The goalie intercepts a pass',
    taps: ['caused_turnover', 'ground_ball'],
    text: 'An interception counts as both. It is no save, because it was no shot.',
    words: 'picked off picks off feed steal',
  },
  {
    id: 'caused_turnover',
    title: 'The goalie knocks the ball loose and a teammate gets it',
    taps: ['caused_turnover'],
    text: 'If the other team keeps the ball, or dropped it by itself, no tap.',
    words: 'CT check hit knocked-down pass takeaway forced drawn charge',
  },
  {
    id: 'check',
    title: 'The goalie checks the ball loose, then scoops it up',
    taps: ['caused_turnover', 'ground_ball'],
    words: 'stick check strips attacker',
  },
  {
    id: 'endLine',
    title: 'The goalie wins the race to the end line after a shot',
    taps: [],
    text: 'The referee awards the ball, and nobody picked it up. A clear starts if the goalie takes it.',
    words: 'run out backup backs up chase closest out of bounds possession',
  },
  {
    id: 'turnover',
    title: 'The goalie loses the ball when no clear is on',
    taps: ['turnover'],
    text: 'For example after carrying it into the attacking end. During a clear it is Failed Clear alone.',
    words: 'giveaway past midfield on offense',
  },
];
