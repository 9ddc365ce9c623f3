import { tones } from './tones';

/** The colors that screens name. */
export const usesOf = (roles) => ({
  page: roles.ground,
  card: roles.surface,
  text: roles.ink,
  caption: roles.softInk,
  link: roles.primary,
  error: roles.bad,
  divider: roles.hairline,
  fieldBorder: roles.outline,
  goalMark: roles.bad,

  pipe: tones.orange,
  ball: tones.amber[80],
  chartLine: roles.primary,
  benchmarkLine: roles.good,

  // Pairs of a fill and the ink that is readable on it.
  header: { fill: roles.bar, ink: roles.onBar, control: roles.barControl },
  control: { fill: roles.surface, ink: roles.ink, edge: roles.outline },
  undo: { fill: roles.strong, ink: tones.white },
  chosen: { fill: roles.primary, ink: roles.onPrimary },
  hint: { fill: roles.primaryTint, ink: roles.onPrimaryTint },
  running: { fill: roles.goodTint, ink: roles.onGoodTint },
  warning: { fill: roles.badTint, ink: roles.onBadTint, edge: roles.bad },
  // From no goals to the most. They darken evenly, so that they also read in grayscale.
  shotShades: [
    { fill: tones.white, ink: tones.gray[10] },
    { fill: tones.red[85], ink: tones.gray[10] },
    { fill: tones.red[75], ink: tones.gray[10] },
    { fill: tones.red[35], ink: tones.white },
  ],
  outcomes: {
    won: { fill: tones.mint[30], ink: tones.white },
    lost: { fill: roles.badTint, ink: roles.onBadTint },
    tied: { fill: roles.ground, ink: roles.ink },
    final: { fill: roles.ground, ink: roles.ink },
    in_progress: { fill: roles.goodTint, ink: roles.onGoodTint },
  },
  plays: {
    // The two large buttons look the same by day and by night. An `edge` sets a tile off the page.
    save: { fill: tones.mint[30], ink: tones.white, edge: roles.good },
    goal: { fill: tones.red[35], ink: tones.white, edge: roles.bad },
    softSave: { fill: roles.goodTint, ink: roles.onGoodTint, edge: roles.good },
    softGoal: { fill: roles.badTint, ink: roles.onBadTint, edge: roles.bad },
    won: { fill: roles.primaryTint, ink: roles.onPrimaryTint, edge: roles.primary },
    lost: { fill: roles.cautionTint, ink: roles.onCautionTint, edge: roles.onCautionTint },
    team: { fill: roles.primary, ink: roles.onPrimary, edge: roles.primary },
  },
  // A goal's toast is solid and every other play's is a tint, so a glance tells them apart even
  // without color. A `mark` is the disc behind the icon.
  toasts: {
    goal: { fill: roles.bad, ink: roles.onBad },
    save: { fill: roles.goodTint, ink: roles.onGoodTint, mark: roles.good },
    won: { fill: roles.primaryTint, ink: roles.onPrimaryTint, mark: roles.primary },
    lost: { fill: roles.cautionTint, ink: roles.onCautionTint },
    notice: { fill: roles.hairline, ink: roles.ink, mark: roles.softInk },
    failure: { fill: tones.amber[80], ink: tones.gray[10] },
    idle: { fill: roles.surface, ink: roles.softInk, mark: roles.ground },
  },
});
