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
import { saveGame, selectOwnTeams, selectSeasons } from '../../redux';
import { strings } from '../../strings';
import { GoalieFields } from './GoalieFields';
import { OpponentField } from './OpponentField';
import { startingValues } from './startingValues';

const say = strings.gameForm;
const { optional } = strings.forms;

/** New Game, or with `gameId` that game's details. */
export function GameFormScreen({ navigation, route: { params: { gameId } = {} } }) {
  const dispatch = useDispatch();
  const store = useStore();
  const [start] = useState(() => startingValues(store.getState(), gameId));
  const teams = pickable(useSelector(selectOwnTeams), [start.teamId]);
  const seasons = useSelector(selectSeasons);
  const startMinute = toLocalMinute(start.startedAt);

  const save = (values) => {
    // An untouched time keeps its seconds, which order two games started in one minute.
    const startedAt =
      values.startedAt === startMinute ? start.startedAt : toInstant(values.startedAt);
    return dispatch(saveGame({ ...values, startedAt }, gameId));
  };

  return (
    <FormPage
      title={gameId ? say.editTitle : say.newTitle}
      schema={gameForm}
      defaultValues={{ ...start, startedAt: startMinute }}
      saveLabel={gameId ? say.save : say.start}
      onSave={save}
      onSaved={gameId ? undefined : (id) => navigation.replace('LiveGame', { gameId: id })}
    >
      <OpponentField />
      <GoalieFields gameId={gameId} />
      <Field as={PickerField} name="teamId" label={say.team} options={recordOptions(teams)} />
      <Field
        as={ChipsField}
        name="homeAway"
        label={say.homeAway}
        options={labelOptions(strings.common.homeAway)}
      />
      <Field as={DateField} withTime name="startedAt" label={say.startedAt} />
      <Field
        as={TextField}
        name="location"
        label={optional(strings.common.location)}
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
          label={optional(say.notes)}
          multiline
          numberOfLines={4}
          autoCorrect
        />
      )}
    </FormPage>
  );
}
