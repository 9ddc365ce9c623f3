import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  Caption,
  ChipsField,
  Grow,
  recordOptions,
  Row,
  Sheet,
  Timeline,
} from '../../components';
import { EVENT_TYPES, periodLabel, PERIODS } from '../../lacrosse';
import { correctPlay, deletePlay, selectGoalies } from '../../redux';
import { strings } from '../../strings';
import { useLiveAction, useLiveGame } from './liveGame';

const TYPE_OPTIONS = Object.entries(EVENT_TYPES).map(([value, { label, icon }]) => ({
  value,
  label,
  icon,
}));
const PERIOD_OPTIONS = PERIODS.map((value) => ({ value, label: periodLabel(value) }));

function PlayEditor({ event, onDone, onClose }) {
  const act = useLiveAction();
  const goalieIds = useLiveGame((game) => game.goalieIds);
  const goalies = useSelector(selectGoalies).filter(({ id }) => goalieIds.includes(id));
  const [draft, setDraft] = useState(event);
  const field = (name, label, options) => ({
    label,
    options,
    value: draft[name],
    onChange: (value) => setDraft({ ...draft, [name]: value }),
  });
  const finishWith = (thunk) => () => {
    onDone();
    act(thunk, event.id, draft);
  };
  const footer = (
    <Row wrap>
      <ActionButton
        danger
        mode="text"
        label={strings.live.deletePlay}
        onPress={finishWith(deletePlay)}
      />
      <Grow />
      <ActionButton
        testID="confirm"
        mode="contained"
        label={strings.live.applyEdit}
        onPress={finishWith(correctPlay)}
      />
    </Row>
  );
  return (
    <Sheet title={strings.live.editTitle} onClose={onClose} footer={footer}>
      <ChipsField {...field('type', strings.live.play, TYPE_OPTIONS)} />
      {goalies.length > 1 && (
        <ChipsField {...field('goalieId', strings.common.goalie, recordOptions(goalies))} />
      )}
      <ChipsField {...field('period', strings.live.period, PERIOD_OPTIONS)} />
    </Sheet>
  );
}

/** The whole game, newest first. A fix closes it, so the buttons are back for the next play. */
export function PlaysSheet({ onClose }) {
  const events = useLiveGame((game) => game.events);
  const [editing, setEditing] = useState(null);
  if (editing)
    return <PlayEditor event={editing} onDone={onClose} onClose={() => setEditing(null)} />;
  const hint = events.length > 0 && <Caption>{strings.live.playsHint}</Caption>;
  const list = (
    <Timeline newestFirst events={events} onPressPlay={setEditing} ListHeaderComponent={hint} />
  );
  return <Sheet title={strings.live.allPlays} onClose={onClose} list={list} />;
}
