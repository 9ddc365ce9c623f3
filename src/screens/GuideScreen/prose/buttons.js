/** Each of the 11 buttons: what it means, when to tap it and when not to. */
export const buttons = {
  save: {
    means: 'The goalie stopped a ball that would have gone in.',
    when: 'Any stop with stick or body, caught or not.',
    not: "A pipe, a defender's block, or catching a ball that was going wide.",
  },
  man_up_save: {
    means: 'A save while the other team has an extra player.',
    when: 'Instead of Save, while one of your players is serving a penalty.',
    not: 'A save while your team has the extra player. That is a plain Save.',
  },
  goal_against: {
    means: 'The other team scored.',
    when: 'Any goal that counts on the scoreboard, whoever touched it last.',
    not: 'A goal that is waved off, or one you already tapped as Should-Save or Man-Down.',
  },
  should_save_goal: {
    means: 'A goal on a shot that this goalie usually stops. It is your judgement.',
    when: 'Instead of Goal Against, for a soft goal: a slow or long shot in plain view.',
    not: 'A screened, tipped or point-blank shot. If in doubt, tap Goal Against.',
  },
  man_down_goal_against: {
    means: 'A goal while your team is a player short.',
    when: 'Instead of Goal Against, while one of your players is serving a penalty.',
    not: 'A soft goal while short. That is Should-Save Goal.',
  },
  clear: {
    means:
      "Your team got the ball from its own end to the attacking end, starting with the goalie's pass or run.",
    when: 'Once the ball reaches the attacking end.',
    not: 'A clear that the goalie did not start.',
  },
  failed_clear: {
    means: 'A clear that the goalie started was lost on the way.',
    when: 'The ball is intercepted, dropped or out of bounds, or time to clear runs out.',
    not: 'A clear that someone else started. And do not add a Turnover for the same play.',
  },
  ground_ball: {
    means: 'The goalie won a loose ball under pressure.',
    when: 'A contested pick-up or an intercepted pass.',
    not: 'A ball picked up with nobody near, or one caught as part of a save.',
  },
  caused_turnover: {
    means: "The goalie's own action took the ball from the other team.",
    when: 'A check or a knocked-down pass that wins the ball for your team.',
    not: 'A save, or a ball the other team dropped by itself.',
  },
  turnover: {
    means: 'The goalie lost the ball to the other team.',
    when: 'A drop, a strip or a violation that is not part of a clear.',
    not: 'A giveaway during a clear. That is Failed Clear alone.',
  },
  team_goal: {
    means: 'Your team scored. It changes only the score.',
    when: 'Each goal for your side, whoever scores it.',
    not: 'An own goal by your defence, though scorers call that a "team goal". Tap Goal Against.',
  },
};
