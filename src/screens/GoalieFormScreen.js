import { useDispatch, useSelector } from 'react-redux';
import {
  Field,
  FormPage,
  pickable,
  PickerField,
  recordOptions,
  TextField,
  withBlank,
} from '../components';
import { goalieForm } from '../lacrosse';
import { saveRecord, selectRecord, selectTeams, switchGoalie } from '../redux';
import { strings } from '../strings';

/** With `joinGameId`, the new goalie goes straight into that game's cage. */
export function GoalieFormScreen({ navigation, route: { params: { id, joinGameId } = {} } }) {
  const dispatch = useDispatch();
  const goalie = useSelector((state) => selectRecord(state, 'goalies', id));
  const teams = pickable(useSelector(selectTeams), [goalie?.teamId]).filter(
    (team) => team.kind === 'own' || team.id === goalie?.teamId,
  );
  const onlyTeamId = !goalie && teams.length === 1 ? teams[0].id : '';
  return (
    <FormPage
      title={goalie ? strings.goalieForm.editTitle : strings.goalieForm.newTitle}
      schema={goalieForm}
      defaultValues={{
        name: goalie?.name ?? '',
        jersey: String(goalie?.jersey ?? ''),
        gradYear: String(goalie?.gradYear ?? ''),
        teamId: goalie?.teamId ?? onlyTeamId,
      }}
      saveLabel={strings.goalieForm.save}
      onSave={(values, edited) => dispatch(saveRecord('goalies', id ? edited : values, id))}
      onSaved={(goalieId) => {
        if (joinGameId) dispatch(switchGoalie(joinGameId, goalieId));
        navigation.goBack();
      }}
    >
      <Field as={TextField} name="name" label={strings.goalieForm.name} autoCapitalize="words" />
      <Field
        as={TextField}
        name="jersey"
        label={strings.forms.optional(strings.goalieForm.jersey)}
        inputMode="numeric"
      />
      <Field
        as={TextField}
        name="gradYear"
        label={strings.forms.optional(strings.goalieForm.gradYear)}
        inputMode="numeric"
      />
      <Field
        as={PickerField}
        name="teamId"
        label={strings.goalieForm.team}
        options={withBlank(strings.common.none, recordOptions(teams))}
      />
    </FormPage>
  );
}
