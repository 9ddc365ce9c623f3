import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  ChipsField,
  Field,
  FormPage,
  labelOptions,
  MainField,
  MoreOptions,
  NameField,
  pickable,
  PickerField,
  recordOptions,
  TextField,
  withBlank,
} from '../components';
import { goalieForm, isOwnTeam } from '../lacrosse';
import { saveRecord, selectGoalies, selectRecord, selectTeams, switchGoalie } from '../redux';
import { strings } from '../strings';
import { useLeaveSavedForm } from './firstSteps';

function OptionalFields({ teams, isEditing }) {
  const { jersey, gradYear, teamId, hand } = useWatch();
  const summary = {
    jersey: strings.goalieForm.jerseyInWords(jersey.trim()),
    gradYear: gradYear.trim() && strings.goalieForm.classOf(gradYear.trim()),
    teamId: teams.find((team) => team.id === teamId)?.name,
    hand: strings.goalieForm.handsInWords[hand],
  };
  return (
    <MoreOptions summary={summary} isEditing={isEditing}>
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
      <Field
        as={ChipsField}
        name="hand"
        label={strings.forms.optional(strings.goalieForm.hand)}
        options={withBlank(strings.common.notSet, labelOptions(strings.goalieForm.hands))}
      />
    </MoreOptions>
  );
}

/**
 * Edits the goalie `id`, or adds one, who starts on the team `teamId`. With `joinGameId` she goes
 * straight into that game's cage, and with `isForGameForm` onto the game form that opened this one.
 */
export function GoalieFormScreen({ navigation, route: { params = {} } }) {
  const { id, teamId, joinGameId, isForGameForm } = params;
  const goalies = useSelector(selectGoalies);
  const dispatch = useDispatch();
  const leave = useLeaveSavedForm();
  const goalie = useSelector((state) => selectRecord(state, 'goalies', id));
  const teams = pickable(useSelector(selectTeams), [goalie?.teamId]).filter(
    (team) => isOwnTeam(team) || team.id === goalie?.teamId,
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
        teamId: goalie?.teamId ?? teamId ?? onlyTeamId,
        hand: goalie?.hand ?? '',
      }}
      saveLabel={strings.goalieForm.save}
      onSave={(values, edited) => dispatch(saveRecord('goalies', id ? edited : values, id))}
      onSaved={(goalieId) => {
        if (joinGameId) dispatch(switchGoalie(joinGameId, goalieId));
        if (isForGameForm)
          navigation.popTo('GameForm', { addedGoalieId: goalieId }, { merge: true });
        else leave();
      }}
    >
      <MainField
        as={NameField}
        name="name"
        label={strings.goalieForm.name}
        records={goalies}
        id={id}
      />
      <OptionalFields teams={teams} isEditing={Boolean(id)} />
    </FormPage>
  );
}
