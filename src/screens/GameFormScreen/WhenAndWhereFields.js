import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import {
  ChipsField,
  DateField,
  Field,
  FieldNote,
  labelOptions,
  PickerField,
  recordOptions,
  TextField,
  withBlank,
} from '../../components';
import { formatDay, placeOutside, seasonOn, toDay } from '../../lacrosse';
import { selectRecord, selectSeasons } from '../../redux';
import { strings } from '../../strings';
import { locationOn } from './startingValues';

/** Says so when the date lies outside the chosen season. It does not stop the game. */
export function SeasonWarning() {
  const [seasonId, startedAt] = useWatch({ name: ['seasonId', 'startedAt'] });
  const season = useSelector((state) => selectRecord(state, 'seasons', seasonId));
  const place = season && startedAt && placeOutside(season, startedAt);
  if (!place) return null;
  const day = formatDay(place === 'after' ? season.endDate : season.startDate);
  return <FieldNote warning={strings.gameForm.outsideSeason[place](season.label, day)} />;
}

/** A new day brings its season with it, and for a new game that day's location. */
export function WhenAndWhereFields({ isNewGame }) {
  const store = useStore();
  const { getFieldState, getValues, setValue } = useFormContext();
  const seasons = useSelector(selectSeasons);
  const followDay = (minute, before) => {
    if (toDay(minute) === toDay(before)) return;
    const season = seasonOn(seasons, minute, getValues('seasonId'));
    if (season) setValue('seasonId', season.id);
    if (isNewGame && !getFieldState('location').isDirty) {
      setValue('location', locationOn(store.getState(), minute));
    }
  };
  return (
    <>
      <Field
        as={ChipsField}
        name="homeAway"
        label={strings.gameForm.homeAway}
        options={labelOptions(strings.common.homeAway)}
      />
      <Field
        as={DateField}
        withTime
        name="startedAt"
        label={strings.gameForm.startedAt}
        onChange={followDay}
      />
      <Field
        as={PickerField}
        name="seasonId"
        label={strings.common.season}
        options={withBlank(strings.common.noSeason, recordOptions(seasons))}
      />
      <Field
        as={TextField}
        name="location"
        label={strings.forms.optional(strings.common.location)}
        autoCapitalize="words"
      />
    </>
  );
}
