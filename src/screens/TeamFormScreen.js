import { useDispatch, useSelector } from 'react-redux';
import { ChipsField, Field, FormPage, labelOptions, TextField } from '../components';
import { teamForm } from '../lacrosse';
import { saveRecord, selectRecord } from '../redux';
import { strings } from '../strings';

export function TeamFormScreen({ route: { params: { id, kind = 'own' } = {} } }) {
  const dispatch = useDispatch();
  const team = useSelector((state) => selectRecord(state, 'teams', id));
  return (
    <FormPage
      title={team ? strings.teamForm.editTitle : strings.teamForm.newTitle}
      schema={teamForm}
      defaultValues={{ name: team?.name ?? '', kind: team?.kind ?? kind }}
      saveLabel={strings.teamForm.save}
      onSave={(values, edited) => dispatch(saveRecord('teams', id ? edited : values, id))}
    >
      <Field as={TextField} name="name" label={strings.teamForm.name} autoCapitalize="words" />
      {/* Games and goalies rely on a saved team's side. */}
      {!team && (
        <Field
          as={ChipsField}
          name="kind"
          label={strings.teamForm.kind}
          options={labelOptions(strings.teamForm.kinds)}
        />
      )}
    </FormPage>
  );
}
