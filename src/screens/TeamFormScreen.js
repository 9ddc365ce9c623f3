import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  BENCHMARK_FIELDS,
  Caption,
  ChipsField,
  Field,
  FormPage,
  MainField,
  MoreOptions,
  NameField,
  withBlank,
} from '../components';
import { isOwnTeam, teamForm } from '../lacrosse';
import { saveRecord, selectRecord, selectTeams } from '../redux';
import { strings } from '../strings';
import { useLeaveSavedForm } from './firstSteps';

const NO_BENCHMARK = { benchmarkGame: '', benchmarkLevel: '' };

function BenchmarkFields({ isEditing }) {
  const { benchmarkGame, benchmarkLevel } = useWatch();
  const summary = {
    benchmarkGame: strings.benchmarks.games[benchmarkGame],
    benchmarkLevel: strings.benchmarks.levels[benchmarkLevel] ?? strings.teamForm.noLevel,
  };
  return (
    <MoreOptions summary={summary} isEditing={isEditing}>
      {BENCHMARK_FIELDS.map(({ options, ...field }) => (
        <Field
          key={field.name}
          as={ChipsField}
          {...field}
          rechecks={Object.keys(NO_BENCHMARK)}
          options={withBlank(strings.common.notSet, options)}
        />
      ))}
      <Caption>{strings.teamForm.benchmarkHint}</Caption>
    </MoreOptions>
  );
}

/** Edits the team `id`, or adds one of `kind`, which the button that opened the form decides. */
export function TeamFormScreen({ route: { params: { id, kind = 'own' } = {} } }) {
  const dispatch = useDispatch();
  const leave = useLeaveSavedForm();
  const saved = useSelector((state) => selectRecord(state, 'teams', id));
  const team = { name: '', kind, ...NO_BENCHMARK, ...saved };
  const peers = useSelector(selectTeams).filter((other) => other.kind === team.kind);
  return (
    <FormPage
      title={id ? strings.teamForm.editTitle : strings.teamForm.newTitles[kind]}
      schema={teamForm}
      defaultValues={team}
      saveLabel={strings.teamForm.save}
      onSave={(values, edited) => dispatch(saveRecord('teams', id ? edited : values, id))}
      onSaved={leave}
    >
      <MainField as={NameField} name="name" label={strings.teamForm.name} records={peers} id={id} />
      {isOwnTeam(team) && <BenchmarkFields isEditing={Boolean(id)} />}
    </FormPage>
  );
}
