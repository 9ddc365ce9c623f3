import { useDispatch, useSelector } from 'react-redux';
import { DateField, Field, FormPage, NameField } from '../components';
import { seasonAround, seasonForm } from '../lacrosse';
import { saveRecord, selectRecord, selectSeasons } from '../redux';
import { strings } from '../strings';

export function SeasonFormScreen({ route: { params: { id } = {} } }) {
  const dispatch = useDispatch();
  const season = useSelector((state) => selectRecord(state, 'seasons', id));
  const seasons = useSelector(selectSeasons);
  return (
    <FormPage
      title={season ? strings.seasonForm.editTitle : strings.seasonForm.newTitle}
      schema={seasonForm}
      defaultValues={season ?? seasonAround(new Date().toISOString())}
      saveLabel={strings.seasonForm.save}
      onSave={(values, edited) => dispatch(saveRecord('seasons', id ? edited : values, id))}
    >
      <Field
        as={NameField}
        name="label"
        label={strings.seasonForm.label}
        records={seasons}
        id={id}
      />
      <Field
        as={DateField}
        name="startDate"
        rechecks="endDate"
        label={strings.seasonForm.startDate}
      />
      <Field as={DateField} name="endDate" label={strings.seasonForm.endDate} />
    </FormPage>
  );
}
