import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  clockAsTyped,
  goalieName,
  isInProgress,
  OVERTIME,
  periodLabel,
  typedClock,
} from '../lacrosse';
import { correctGoalieChange, removeGoalieChange, selectNames } from '../redux';
import { strings } from '../strings';

import { ChipsField } from './forms/ChipsField';
import { ClockField } from './forms/ClockField';

import { Sheet } from './overlays/Sheet';
import { SheetButtons } from './overlays/SheetButtons';
import { Caption } from './Typography';

function clockError(game, period, { data, error }) {
  if (error) return error.issues[0].message;
  const isTooLong = period !== OVERTIME && data > game.periodMinutes * 60;
  return isTooLong ? strings.rules.withinPeriod(game.periodMinutes) : null;
}

/** Edits the game's goalie change `number`. In a final game, only its time can be changed. */
export function GoalieChangeEditor({ game, number, onDone, onClose }) {
  const dispatch = useDispatch();
  const names = useSelector(selectNames);
  const [change] = useState(game.goalieChanges[number]);
  const [goalieId, setGoalieId] = useState(change.goalieId);
  const [typed, setTyped] = useState(clockAsTyped(change.clock));
  const clock = typedClock.safeParse(typed);
  const error = clockError(game, change.period, clock);
  const isStart = number === 0;
  const finishWith = (thunk) => () => {
    onDone();
    dispatch(thunk(game.id, number, { goalieId, clock: clock.data }));
  };

  const remove = {
    danger: true,
    label: strings.timeline.removeChange,
    onPress: finishWith(removeGoalieChange),
  };
  const done = {
    label: strings.common.done,
    disabled: Boolean(error),
    onPress: finishWith(correctGoalieChange),
  };
  const footer = <SheetButtons quiet={!isStart && isInProgress(game) && remove} confirm={done} />;
  const title = strings.timeline.change(goalieName(names, change.goalieId), isStart);
  return (
    <Sheet title={`${title}, ${periodLabel(change.period, game)}`} {...{ footer, onClose }}>
      {isInProgress(game) && (
        <ChipsField
          label={strings.common.goalie}
          options={game.goalieIds.map((id) => ({ value: id, label: goalieName(names, id) }))}
          value={goalieId}
          onChange={setGoalieId}
        />
      )}
      {!isStart && (
        <ClockField
          label={strings.forms.optional(
            change.period === OVERTIME ? strings.timeline.overtimeClock : strings.timeline.clock,
          )}
          value={typed}
          onChange={setTyped}
          error={error}
          hint={strings.timeline.clockHint}
        />
      )}
      <Caption>
        {isInProgress(game) ? strings.timeline.moveHint : strings.timeline.reopenHint}
      </Caption>
    </Sheet>
  );
}
