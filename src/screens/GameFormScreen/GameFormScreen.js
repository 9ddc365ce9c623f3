import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import {
  ChipsField,
  DateField,
  Field,
  FormPage,
  labelOptions,
  pickable,
  PickerField,
  recordOptions,
  TextField,
  withBlank,
} from '../../components';
import { gameForm, toInstant, toLocalMinute } from '../../lacrosse';
import { editGame, startGame, selectOwnTeams, selectSeasons } from '../../redux';
import { strings } from '../../strings';
import { editsOf } from './editsOf';
import { GoalieFields } from './GoalieFields';
import { OpponentField } from './OpponentField';
import { startingValues } from './startingValues';

/** New Game, or with `gameId` that game's details. */
export function GameFormScreen({ navigation, route: { params: { gameId } = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [start] = useState(() => startingValues(store.getState(), gameId));
  const teams = pickable(useSelector(selectOwnTeams), [start.teamId]);
  const seasons = useSelector(selectSeasons);
  const startMinute = toLocalMinute(start.startedAt);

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
      defaultValues={{ ...start, startedAt: startMinute }}
      saveLabel={gameId ? strings.gameForm.save : strings.gameForm.start}
      onSave={gameId ? edit : create}
      onSaved={gameId ? undefined : (id) => navigation.replace('LiveGame', { gameId: id })}
    >
      <OpponentField />
      <GoalieFields gameId={gameId} />
      <Field
        as={PickerField}
        name="teamId"
        label={strings.gameForm.team}
        options={recordOptions(teams)}
      />
      <Field
        as={ChipsField}
        name="homeAway"
        label={strings.gameForm.homeAway}
        options={labelOptions(strings.common.homeAway)}
      />
      <Field as={DateField} withTime name="startedAt" label={strings.gameForm.startedAt} />
      <Field
        as={TextField}
        name="location"
        label={strings.forms.optional(strings.common.location)}
        autoCapitalize="words"
      />
      <Field
        as={PickerField}
        name="seasonId"
        label={strings.common.season}
        options={withBlank(strings.common.noSeason, recordOptions(seasons))}
      />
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
