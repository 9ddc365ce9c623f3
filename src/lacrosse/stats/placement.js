import { isShot } from './eventTypes';
import { groupBy } from '../records';
import { statsOf } from './stats';

// Sides are as the shooter sees the cage.
export const HEIGHTS = ['high', 'mid', 'low'];
export const SIDES = ['left', 'center', 'right'];
export const HANDS = ['left', 'right'];

export const placementAt = (height, side) => `${height}_${side}`;

export const PLACEMENTS = HEIGHTS.flatMap((height) =>
  SIDES.map((side) => placementAt(height, side)),
);

/** When Live Game opens the cage by itself: the kinds of shot, by preference. */
export const PLACEMENT_PROMPTS = { never: [], goals: ['goal'], shots: ['goal', 'save'] };

/** 'stick' or 'offStick' for a side, where the goalie's top hand is known. She faces the shooter. */
export function sideFor(side, hand) {
  if (!hand || side === 'center') return side;
  return side === hand ? 'offStick' : 'stick';
}

export const unplacedShots = (entries) =>
  entries.filter((entry) => isShot(entry) && !entry.placement);

const NEARLY_ALL = 0.9;
// A finding needs this many goals, this share of those placed, and this lead over any other zone.
const FINDING = { goals: 5, share: 0.3, lead: 2 };

function findingIn(zones, placedGoals) {
  const [first, second] = [...zones].sort((a, b) => b.goalsAgainst - a.goalsAgainst);
  const isSupported =
    first.goalsAgainst >= FINDING.goals &&
    first.goalsAgainst >= FINDING.share * placedGoals &&
    first.goalsAgainst >= second.goalsAgainst + FINDING.lead;
  return isSupported
    ? { placement: first.placement, goals: first.goalsAgainst, placedGoals }
    : null;
}

/** One goalie's plays by zone, or null if no shot was placed. */
export function shotMapOf(events) {
  const placedShots = events.filter((event) => event.placement);
  if (placedShots.length === 0) return null;
  const [all, placed] = [events, placedShots].map(statsOf);
  const byZone = groupBy(placedShots, (event) => event.placement);
  // With only the goals placed, every zone would read 0%.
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
