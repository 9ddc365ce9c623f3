import { tones } from './tones';

/** The colours that screens name. */
export const usesOf = (roles) => ({
  page: roles.ground,
  card: roles.surface,
  text: roles.ink,
  caption: roles.softInk,
  link: roles.primary,
  error: roles.bad,
  divider: roles.hairline,
  fieldBorder: roles.outline,
  saveMark: roles.good,
  // On the header, which is dark in both themes.
  shotMarks: { save: tones.mint[75], goal: tones.red[85] },
  pipe: tones.orange,
  chartLine: roles.primary,
  benchmarkLine: roles.good,

  // Pairs of a fill and the ink that is readable on it.
  header: { fill: roles.bar, ink: roles.onBar },
  control: { fill: roles.surface, ink: roles.ink },
  chosen: { fill: roles.primary, ink: roles.onPrimary },
  hint: { fill: roles.primaryTint, ink: roles.onPrimaryTint },
  running: { fill: roles.goodTint, ink: roles.onGoodTint },
  warning: { fill: roles.badTint, ink: roles.onBadTint },
  outcomes: {
    won: { fill: tones.mint[30], ink: tones.white },
    lost: { fill: roles.badTint, ink: roles.onBadTint },
    tied: { fill: roles.ground, ink: roles.ink },
    in_progress: { fill: roles.goodTint, ink: roles.onGoodTint },
  },
  plays: {
    // The two large buttons look the same by day and by night.
    save: { fill: tones.mint[30], ink: tones.white },
    goal: { fill: tones.red[35], ink: tones.white },
    softSave: { fill: roles.goodTint, ink: roles.onGoodTint },
    softGoal: { fill: roles.badTint, ink: roles.onBadTint },
    won: { fill: roles.primaryTint, ink: roles.onPrimaryTint },
    lost: { fill: roles.cautionTint, ink: roles.onCautionTint },
    team: { fill: roles.primary, ink: roles.onPrimary },
  },
});
