import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Field, FormPage, TextField } from '../../components';
import { gameForm, toInstant, toLocalMinute } from '../../lacrosse';
import { editGame, startGame } from '../../redux';
import { strings } from '../../strings';
import { editsOf } from './editsOf';
import { GoalieFields } from './GoalieFields';
import { OpponentField } from './OpponentField';
import { OptionalFields } from './OptionalFields';
import { ScoreAndTimesButton } from './ScoreAndTimesButton';
import { startingValues } from './startingValues';
import { TeamField } from './TeamField';
import { SeasonWarning } from './WhenAndWhereFields';

/** Starts a game, or edits the game `gameId`. The goalie form sends back `addedGoalieId`. */
export function GameFormScreen({ navigation, route: { params: { gameId, addedGoalieId } = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [start] = useState(() => startingValues(store.getState(), gameId));

  // An untouched time keeps its seconds, which order two games started in one minute.
  const create = (values, { startedAt }) =>
    dispatch(
      startGame({ ...values, startedAt: startedAt ? toInstant(startedAt) : start.startedAt }),
    );
  const edit = (values, edited) => dispatch(editGame(gameId, editsOf(start, values, edited)));

  return (
    <FormPage
      title={gameId ? strings.gameForm.editTitle : strings.gameForm.newTitle}
      schema={gameForm}
      defaultValues={{ ...start, startedAt: toLocalMinute(start.startedAt) }}
      saveLabel={gameId ? strings.gameForm.save : strings.gameForm.start}
      onSave={gameId ? edit : create}
      onSaved={gameId ? undefined : (id) => navigation.replace('LiveGame', { gameId: id })}
      notice={<SeasonWarning />}
    >
      {gameId && <ScoreAndTimesButton gameId={gameId} />}
      <OpponentField isNewGame={!gameId} />
      <TeamField isNewGame={!gameId} startingId={start.teamId} />
      <GoalieFields gameId={gameId} addedGoalieId={addedGoalieId} />
      <OptionalFields gameId={gameId} />
      {gameId && (
        <Field
          as={TextField}
          name="notes"
          label={strings.forms.optional(strings.gameForm.notes)}
          multiline
          numberOfLines={4}
          autoCorrect
        />
      )}
    </FormPage>
  );
}
