export const glossary = [
  ['Cage', 'The goal: six feet square, with its net.', 'net'],
  ['Pipe', "The cage's frame: its two posts and the crossbar."],
  [
    'Crease',
    "The circle around the cage, which attackers must stay out of. In the girls' game it is the goal circle.",
  ],
  ['Outlet', "The goalie's first pass upfield in a clear."],
  ['Ride', "The other team's effort to stop your clear."],
  ['Check', "A hit on a player's stick, or in the boys' game on the body, to free the ball."],
  ['Screen', "A player standing between the shooter and the goalie's view."],
  ['Penalty box', 'Where a player waits out a penalty or a card, leaving the team a player short.'],
  ['EMO', 'Extra-man offense: the attack of the team that has more players during a penalty.'],
  ['Flag down', 'The referee has seen a foul, and lets play go on before sending the player off.'],
  ['Attacking box', "The marked area around the other cage, in the boys' game.", 'restraining box'],
  ['Five-hole', "The gap between the goalie's legs."],
].map(([title, text, words]) => ({
  id: `term-${title}`,
  title,
  text,
  words: `${words ?? ''} meaning`,
}));
