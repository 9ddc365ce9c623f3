import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import {
  BENCHMARK_FIELDS,
  Caption,
  ChipsField,
  Field,
  FormPage,
  labelOptions,
  NameField,
  withBlank,
} from '../components';
import { isOwnTeam, teamForm } from '../lacrosse';
import { saveRecord, selectRecord, selectTeams } from '../redux';
import { strings } from '../strings';

const NO_BENCHMARK = { benchmarkGame: '', benchmarkLevel: '' };

function TeamFields({ id }) {
  const kind = useWatch({ name: 'kind' });
  const peers = useSelector(selectTeams).filter((team) => team.kind === kind);
  return (
    <>
      <Field as={NameField} name="name" label={strings.teamForm.name} records={peers} id={id} />
      {/* Games and goalies rely on a saved team's side. */}
      {!id && (
        <Field
          as={ChipsField}
          name="kind"
          label={strings.teamForm.kind}
          options={labelOptions(strings.teamForm.kinds)}
        />
      )}
      {isOwnTeam({ kind }) && (
        <>
          <Caption>{strings.teamForm.benchmarkHint}</Caption>
          {BENCHMARK_FIELDS.map(({ options, ...field }) => (
            <Field
              key={field.name}
              as={ChipsField}
              {...field}
              rechecks={Object.keys(NO_BENCHMARK)}
              options={withBlank(strings.common.notSet, options)}
            />
          ))}
        </>
      )}
    </>
  );
}

export function TeamFormScreen({ route: { params: { id, kind = 'own' } = {} } }) {
  const dispatch = useDispatch();
  const team = useSelector((state) => selectRecord(state, 'teams', id));
  const save = (values, edited) => {
    const created = isOwnTeam(values) ? values : { ...values, ...NO_BENCHMARK };
    return dispatch(saveRecord('teams', id ? edited : created, id));
  };
  return (
    <FormPage
      title={id ? strings.teamForm.editTitle : strings.teamForm.newTitle}
      schema={teamForm}
      defaultValues={{ name: '', kind, ...NO_BENCHMARK, ...team }}
      saveLabel={strings.teamForm.save}
      onSave={save}
    >
      <TeamFields id={id} />
    </FormPage>
  );
}
