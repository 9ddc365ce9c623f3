export const glossary = Object.entries({
  'Attacking box': "The marked area around the other team's cage, in the boys' game.",
  'Attacking end': 'The end of the field where your team shoots.',
  Cage: 'The goal, six feet square, with its net.',
  Card: "A penalty in the girls' game. A green, yellow or red card sends a player off the field.",
  Check: "A hit on a player's stick, or in the boys' game on the body, to free the ball.",
  Clear: 'Moving the ball from your own end of the field to the attacking end.',
  Crease:
    "The circle around the cage, which attackers must stay out of. In the girls' game it is the goal circle.",
  Draw: "How the girls' game starts and restarts. Two players at midfield fling the ball up from between their sticks.",
  EMO: 'Extra-man offense, the attack of the team that has more players during a penalty.',
  'End line':
    'The edge of the field behind each cage. When a shot goes out there, the team of the nearest player gets the ball.',
  'Face-off':
    "How the boys' game starts and restarts. Two players at midfield fight for the ball on the ground.",
  'Five-hole': "The gap between the goalie's legs.",
  'Flag down': 'The referee has seen a foul, and lets play go on before sending the player off.',
  'Free position':
    "In the girls' game, an open lane to shoot, given for a foul inside the 8-meter arc around the cage.",
  'Ground ball': 'A loose ball that a player wins with an opponent close by.',
  Outlet: "The goalie's first pass up the field in a clear.",
  'Penalty box': 'Where a player waits out a penalty or a card, leaving the team a player short.',
  Pipe: "The cage's two posts and its crossbar.",
  Ride: "The other team's effort to stop your clear.",
  Screen: "A player who stands in the way of the goalie's view of a shot.",
  'Shooting space':
    "A safety foul in the girls' game. A defender stands in a shooter's path to the goal without closely guarding anyone.",
  Turnover: 'Losing the ball to the other team. The player who forces it has a caused turnover.',
}).map(([title, text]) => ({ id: `term-${title}`, title, text, isTerm: true }));
