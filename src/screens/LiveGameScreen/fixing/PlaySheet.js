import { useState } from 'react';
import {
  ActionButton,
  CagePicker,
  PlayBadge,
  Sheet,
  SHEET_ROWS,
  SheetRow,
} from '../../../components';
import { describePlace, isShot, playLabel, runningScores } from '../../../lacrosse';
import { correctPlay, deletePlay, placeShot } from '../../../redux';
import { strings } from '../../../strings';
import { AddPlaySheet } from './AddPlaySheet';
import { PlayGoalieSheet } from './PlayGoalieSheet';
import { PlayPeriodSheet } from './PlayPeriodSheet';
import { PlayTypeSheet } from './PlayTypeSheet';
import { useFix } from './useFix';

function TypeSheet({ play, onDone, ...sheet }) {
  const { finishWith } = useFix(onDone);
  return (
    <PlayTypeSheet
      {...sheet}
      title={strings.fixes.whichPlay}
      onPick={(type) => finishWith(correctPlay, play.id, { type })}
    />
  );
}

function ZoneSheet({ play, onDone, ...sheet }) {
  const { finishWith } = useFix(onDone);
  const place = (placement) => finishWith(placeShot, play.id, placement);
  const clear = (
    <ActionButton mode="text" label={strings.placement.clear} onPress={() => place(undefined)} />
  );
  return (
    <Sheet {...sheet} title={strings.fixes.whichZone} footer={play.placement && clear}>
      <CagePicker value={play.placement} onChange={place} />
    </Sheet>
  );
}

function MissedPlaySheet({ play, onDone, onClose }) {
  return <AddPlaySheet place={{ beforeId: play.id }} {...{ onDone, onClose }} />;
}

const questionsAbout = (play) =>
  [
    { icon: 'pencil', label: strings.fixes.anotherPlay, Question: TypeSheet },
    isShot(play) && {
      icon: 'grid',
      label: strings.fixes.where,
      value: strings.placement.zones[play.placement],
      Question: ZoneSheet,
    },
    { icon: 'swap-horizontal', label: strings.fixes.anotherGoalieWasIn, Question: PlayGoalieSheet },
    { icon: 'timer-outline', label: strings.fixes.anotherPeriod, Question: PlayPeriodSheet },
    { icon: 'plus', label: strings.fixes.addBefore, Question: MissedPlaySheet },
  ].filter(Boolean);

/** A play's fixes. It asks first what was wrong, and then the one question that follows from that. */
export function PlaySheet({ play, onDone, onClose }) {
  const { game, names, finishWith } = useFix(onDone);
  const [{ Question: OpenQuestion }, setOpen] = useState({});
  const score = runningScores(game).get(play.id);
  const whoAndWhen = describePlace(game, play, names);
  const label = playLabel(play.type);
  const badge = <PlayBadge type={play.type} />;

  if (OpenQuestion) {
    return (
      <OpenQuestion
        {...{ play, badge, onDone }}
        subtitle={`${label} · ${whoAndWhen}`}
        onClose={() => setOpen({})}
      />
    );
  }
  return (
    <Sheet
      title={label}
      subtitle={score ? `${whoAndWhen} · ${strings.timeline.madeIt(score)}` : whoAndWhen}
      contentStyle={SHEET_ROWS}
      {...{ badge, onClose }}
    >
      {questionsAbout(play).map(({ Question, ...row }) => (
        <SheetRow key={row.label} leadsOn {...row} onPress={() => setOpen({ Question })} />
      ))}
      <SheetRow
        danger
        icon="delete-outline"
        label={strings.fixes.deletePlay}
        onPress={() => finishWith(deletePlay, play.id)}
      />
    </Sheet>
  );
}
