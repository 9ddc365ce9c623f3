import { useState } from 'react';
import {
  describeGoalieLine,
  LineTimeSheet,
  MomentRow,
  reassignmentNote,
  Sheet,
  SHEET_ROWS,
  SheetRow,
} from '../../../components';
import {
  goalieName,
  indexOfEntry,
  playedIn,
  withEntryFields,
  withoutEntry,
} from '../../../lacrosse';
import { correctGoalieLine, removeGoalieLine, swapGoalies } from '../../../redux';
import { strings } from '../../../strings';
import { GoalieChoiceSheet } from './GoalieChoiceSheet';
import { useFix } from './useFix';

/** If the goalie who is chosen also played, the scorer may have had the two reversed all game. */
function WhoSheet({ line, title, onDone, onClose }) {
  const { game, names, finishWith } = useFix(onDone);
  const [otherId, setOtherId] = useState(null);
  const subtitle = describeGoalieLine(game, line, names).title;
  if (otherId) {
    const [name, other] = [line.goalieId, otherId].map((id) => goalieName(names, id));
    return (
      <Sheet
        title={strings.fixes.swapTitle(other)}
        contentStyle={SHEET_ROWS}
        onClose={() => setOtherId(null)}
      >
        <SheetRow
          icon="swap-vertical"
          label={strings.fixes.swap(name, other)}
          note={strings.fixes.swapNote}
          onPress={() => finishWith(swapGoalies, line.id, otherId)}
        />
        <SheetRow
          icon="pencil"
          label={strings.fixes.onlyThisLine}
          note={reassignmentNote(
            game,
            withEntryFields(game, line.id, { goalieId: otherId }),
            names,
          )}
          onPress={() => finishWith(correctGoalieLine, line.id, otherId)}
        />
      </Sheet>
    );
  }
  const renderGoalie = (id, note) => (
    <SheetRow
      icon="account"
      label={goalieName(names, id)}
      note={note}
      leadsOn={playedIn(game, id)}
      onPress={() =>
        playedIn(game, id) ? setOtherId(id) : finishWith(correctGoalieLine, line.id, id)
      }
    />
  );
  return (
    <GoalieChoiceSheet
      exceptId={line.goalieId}
      {...{ game, title, subtitle, renderGoalie, onClose }}
    />
  );
}

/** The fixes for the line that begins a `stint`. The starter's has only one: who it was. */
export function GoalieLineSheet({ stint, onDone, onClose }) {
  const { game, names, finishWith } = useFix(onDone);
  const [question, setQuestion] = useState(null);
  const { line } = stint;
  const exits = { onDone, onClose: () => setQuestion(null) };
  if (indexOfEntry(game, line.id) === 0)
    return <WhoSheet title={strings.fixes.whoStarted} {...{ line, onDone, onClose }} />;
  if (question === 'who')
    return <WhoSheet title={strings.fixes.whoWentIn} line={line} {...exits} />;
  if (question === 'when') return <LineTimeSheet game={game} stint={stint} {...exits} />;

  const { title, note } = describeGoalieLine(game, line, names);
  return (
    <Sheet title={title} subtitle={note} contentStyle={SHEET_ROWS} onClose={onClose}>
      <MomentRow
        icon="timer-outline"
        label={strings.fixes.when}
        game={game}
        moment={stint.start}
        onPress={() => setQuestion('when')}
      />
      <SheetRow
        leadsOn
        icon="swap-horizontal"
        label={strings.fixes.anotherGoalie}
        onPress={() => setQuestion('who')}
      />
      <SheetRow
        danger
        icon="delete-outline"
        label={strings.fixes.removeChange}
        note={reassignmentNote(game, withoutEntry(game, line.id), names)}
        onPress={() => finishWith(removeGoalieLine, line.id)}
      />
    </Sheet>
  );
}
