// The questions about who has the ball. contents.js describes their fields.

export const clears = {
  id: 'clears',
  title: 'The goalie passed or ran with the ball',
  question: 'Did it reach the attacking end?',
  ideas: { clearing: 8, passing: 5 },
  alongWith: ['defender', 'losing', 'intercepting', 'stopping'],
  mainCases: [
    { id: 'clear', when: ['Yes,', 'however many teammates carried it on'], taps: ['clear'] },
    {
      id: 'failed_clear',
      when: ['No:', 'the goalie or a teammate lost it on the way'],
      taps: ['failed_clear'],
      note: 'That includes offside and running out of time.',
    },
    { id: 'clearAtHorn', when: ['No:', 'the period ended first'], taps: [] },
    {
      id: 'otherClear',
      when: ['The goalie never had it:', 'teammates took it up alone'],
      taps: [],
    },
  ],
  picture: 'clear',
  note: 'A clear starts when the goalie has the ball, and goes on after a timeout. It ends in the attacking box for high-school boys, and in the attacking third of the field for girls. Some scorers use midfield: pick one line and keep to it.',
};

export const lostBall = {
  id: 'lostBall',
  title: 'The goalie lost the ball',
  question: 'Had it reached the attacking end?',
  ideas: { tooLong: 12, losing: 7, intercepting: 5, outOfBounds: 4, crease: 4, stepping: 3 },
  alongWith: ['passing', 'opponents', 'scoring'],
  mainCases: [
    {
      id: 'giveaway',
      when: ['Not yet:', 'it was dropped, knocked loose, intercepted or out of bounds'],
      taps: ['failed_clear'],
      note: 'That is one tap. Do not add Turnover.',
    },
    {
      id: 'creaseCount',
      when: ['Not yet:', 'the goalie held it in the crease too long, or stepped back in with it'],
      taps: ['failed_clear'],
    },
    {
      id: 'turnover',
      when: ['Yes:', 'the clear was over when the goalie lost it'],
      taps: ['turnover'],
    },
  ],
  otherCases: [
    {
      id: 'giveawayGoal',
      when: ['Not yet,', 'and the other team scored from it'],
      taps: ['failed_clear', 'goal_against'],
    },
  ],
};

export const wonBall = {
  id: 'wonBall',
  title: 'Your team won the ball',
  question: 'What did the goalie do?',
  ideas: { endLine: 14, faceOff: 14, takingAway: 11, looseBall: 8, intercepting: 6 },
  alongWith: ['attacker', 'crease'],
  mainCases: [
    {
      id: 'ground_ball',
      when: ['Picked up a loose ball', 'with an opponent close by'],
      taps: ['ground_ball'],
    },
    { id: 'uncontested', when: ['Picked it up', 'with nobody near'], taps: [] },
    {
      id: 'caused_turnover',
      when: ['Knocked it loose,', 'and a teammate got it'],
      taps: ['caused_turnover'],
    },
    {
      id: 'interception',
      when: ['Intercepted their pass,', 'or knocked the ball loose and then picked it up'],
      taps: ['caused_turnover', 'ground_ball'],
    },
  ],
  otherCases: [
    {
      id: 'endLine',
      when: ['Won the race to the end line', 'after a missed shot'],
      taps: [],
      note: 'The referee awards the ball. Nobody picked it up.',
    },
    {
      id: 'notTheGoalie',
      when: ['Nothing:', 'a teammate won it, or the other team threw it away or fouled'],
      taps: [],
      note: "A face-off or a draw is never the goalie's play.",
    },
  ],
};
