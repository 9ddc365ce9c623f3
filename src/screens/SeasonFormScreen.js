import { useDispatch, useSelector } from 'react-redux';
import { DateField, Field, FormPage, TextField } from '../components';
import { seasonAround, seasonForm } from '../lacrosse';
import { saveRecord, selectRoster } from '../redux';
import { strings } from '../strings';

const say = strings.seasonForm;

export function SeasonFormScreen({ route: { params: { id } = {} } }) {
  const dispatch = useDispatch();
  const season = useSelector(selectRoster).seasons[id];
  return (
    <FormPage
      title={season ? say.editTitle : say.newTitle}
      schema={seasonForm}
      defaultValues={season ?? seasonAround(new Date().toISOString())}
      saveLabel={say.save}
      onSave={(values) => dispatch(saveRecord('seasons', values, id))}
    >
      <Field as={TextField} name="label" label={say.label} autoCapitalize="words" />
      <Field as={DateField} name="startDate" label={say.startDate} />
      <Field as={DateField} name="endDate" label={say.endDate} />
    </FormPage>
  );
}
