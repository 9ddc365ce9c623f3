import { toInstant } from '../../lacrosse';

const notIn = (ids, others) => ids.filter((id) => !others.includes(id));

/** What `editGame` takes, from the form's `start`, its `values` and those that were edited. */
export function editsOf(start, values, edited) {
  const { opponentId, opponentName, goalieIds, activeGoalieId, startedAt, ...edits } = edited;
  if (startedAt) edits.startedAt = toInstant(startedAt);
  if (opponentId || opponentName) {
    edits.opponent = { opponentId: values.opponentId, opponentName: values.opponentName };
  }
  if (goalieIds) {
    edits.goalies = {
      added: notIn(goalieIds, start.goalieIds),
      removed: notIn(start.goalieIds, goalieIds),
    };
  }
  return edits;
}
