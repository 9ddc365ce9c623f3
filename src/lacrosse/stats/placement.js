import { isShot } from './eventTypes';
import { groupBy } from '../records';
import { statsOf, sum } from './stats';

// Sides are as the shooter sees the cage.
export const HEIGHTS = ['high', 'mid', 'low'];
export const SIDES = ['left', 'center', 'right'];
export const HANDS = ['left', 'right'];

export const placementAt = (height, side) => `${height}_${side}`;

export const PLACEMENTS = HEIGHTS.flatMap((height) =>
  SIDES.map((side) => placementAt(height, side)),
);

/** For each choice in Settings, the kinds of shot after which Live Game opens the cage by itself. */
export const PLACEMENT_PROMPTS = { never: [], goals: ['goal'], shots: ['goal', 'save'] };

/**
 * A side as 'stick' or 'offStick', where the goalie's top hand is known. She faces the shooter, so a
 * right-handed goalie's stick is on the shooter's left.
 */
export function sideFor(side, hand) {
  if (!hand || side === 'center') return side;
  return side === hand ? 'offStick' : 'stick';
}

export const unplacedShots = (entries) =>
  entries.filter((entry) => isShot(entry) && !entry.placement);

const NEARLY_ALL = 0.9;

// The parts of the cage that a finding can name: three rows, three sides and nine zones.
const AREAS = [
  ...HEIGHTS.map((height) => ({ height })),
  ...SIDES.map((side) => ({ side })),
  ...HEIGHTS.flatMap((height) => SIDES.map((side) => ({ height, side }))),
];
const MIN_GOALS_FOR_FINDING = 5;
// Evenly spread goals may give a finding one time in ten at most, and each area gets an equal share
// of that chance.
const MAX_CHANCE = 0.1 / AREAS.length;

const placementsIn = ({ height, side }) =>
  (height ? [height] : HEIGHTS).flatMap((row) =>
    (side ? [side] : SIDES).map((column) => placementAt(row, column)),
  );

/**
 * The chance that `goals` or more of `total` evenly spread goals land in this `share` of the cage.
 * It is a binomial tail, worked out in logarithms because a career's powers are too small to store.
 */
function chanceOf(goals, total, share) {
  let logOfExactly = total * Math.log(share);
  let chance = 0;
  for (let landed = total; landed >= goals; landed -= 1) {
    chance += Math.exp(logOfExactly);
    logOfExactly += Math.log((landed * (1 - share)) / ((total - landed + 1) * share));
  }
  return chance;
}

/** The area whose goals are the hardest to put down to chance, or null if chance explains them all. */
function findingIn(zones, placedGoals) {
  const [strongest] = AREAS.map((area) => {
    const inArea = zones.filter(({ placement }) => placementsIn(area).includes(placement));
    const goals = sum(inArea.map((zone) => zone.goalsAgainst));
    return { area, goals, chance: chanceOf(goals, placedGoals, inArea.length / zones.length) };
  })
    .filter(({ goals, chance }) => goals >= MIN_GOALS_FOR_FINDING && chance < MAX_CHANCE)
    .sort((a, b) => a.chance - b.chance);
  return strongest ? { ...strongest.area, goals: strongest.goals, placedGoals } : null;
}

/** One goalie's plays by zone, or null if no shot was placed. */
export function shotMapOf(events) {
  const placedShots = events.filter((event) => event.placement);
  if (placedShots.length === 0) return null;
  const [all, placed] = [events, placedShots].map(statsOf);
  const byZone = groupBy(placedShots, (event) => event.placement);
  // A zone's save % needs nearly all shots placed. With only the goals, every zone would read 0%.
  const hasSavePct = ['saves', 'goalsAgainst'].every(
    (stat) => placed[stat] >= NEARLY_ALL * all[stat],
  );
  const zones = PLACEMENTS.map((placement) => {
    const { saves, goalsAgainst, savePct } = statsOf(byZone.get(placement) ?? []);
    return { placement, saves, goalsAgainst, savePct: hasSavePct ? savePct : null };
  });
  return {
    zones,
    shots: all.shots,
    placed: placed.shots,
    finding: findingIn(zones, placed.goalsAgainst),
  };
}
