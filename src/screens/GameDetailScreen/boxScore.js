import { CLEARS_ROW, MAN_DOWN_ROW, playRow, POSSESSION_ROWS } from '../../components';
import {
  eventsOfGoalie,
  gameStats,
  goalieName,
  goaliesWhoPlayed,
  minutesOf,
  periodsInCage,
  statsOf,
} from '../../lacrosse';
import { strings } from '../../strings';

/** A column for each goalie who played, and one for the whole game if there were several. */
export function columnsOf(game, names) {
  const goalies = goaliesWhoPlayed(game).map((goalieId) => {
    const events = eventsOfGoalie(game, goalieId);
    return {
      key: goalieId,
      goalieId,
      title: goalieName(names, goalieId),
      testID: 'goalie-totals',
      periods: periodsInCage(game, goalieId),
      minutes: minutesOf([game], goalieId),
      events,
      stats: statsOf(events),
    };
  });
  const total = {
    key: '/total',
    isTotal: true,
    title: strings.detail.game,
    testID: 'game-totals',
    stats: gameStats(game),
  };
  return goalies.length > 1 ? [...goalies, total] : goalies;
}

/** In one game the counts say more than their percentage, so "4/5" goes on top. */
const withCountsFirst = (row, label) => ({
  ...row,
  label,
  cell(column) {
    const { value, detail } = row.cell(column);
    return detail ? { value: detail, detail: value } : { value };
  },
});

export const OTHER_PLAY_ROWS = [
  withCountsFirst(CLEARS_ROW, strings.detail.clears),
  ...POSSESSION_ROWS,
  playRow('should_save_goal'),
  withCountsFirst(MAN_DOWN_ROW, strings.detail.manDownSaves),
];
