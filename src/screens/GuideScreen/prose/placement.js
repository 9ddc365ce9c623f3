export const placement = [
  {
    id: 'placing',
    title: 'Where did the shot go?',
    text: 'After a save or a goal against, tap “Where?” and then one of nine zones, as the shooter sees the cage. It is optional and changes no stat. In Settings you can have the app ask every time, and you can also place the shots after the game.',
    ideas: { placement: 7 },
  },
  {
    id: 'stickSide',
    title: 'Stick side and off-stick',
    text: "Stick side is where the goalie holds the stick's head: the shooter's left for a right-handed goalie. Set the goalie's top hand in Roster, and the shot map uses these words.",
    extra: 'placement',
    ideas: { stickSide: 4 },
  },
  {
    id: 'shotMap',
    title: 'Reading the shot map',
    text: "Each zone shows its goals and saves. A zone's save % appears only when nearly all saves and goals were placed. The map names a weak spot only when it has more goals than chance would explain.",
    ideas: { placement: 4 },
  },
];
