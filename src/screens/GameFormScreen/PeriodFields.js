import { useSelector } from 'react-redux';
import { ChipsField, Field, TextField } from '../../components';
import { canChangeFormat, HALVES } from '../../lacrosse';
import { selectGame } from '../../redux';
import { strings } from '../../strings';

const FORMATS = [
  { value: '', label: strings.gameForm.quarters },
  { value: HALVES, label: strings.gameForm.halves },
];

export function PeriodFields({ gameId }) {
  const game = useSelector((state) => selectGame(state, gameId));
  return (
    <>
      {(!game || canChangeFormat(game)) && (
        <Field
          as={ChipsField}
          name="periodFormat"
          label={strings.gameForm.periods}
          options={FORMATS}
        />
      )}
      <Field
        as={TextField}
        name="periodMinutes"
        label={strings.forms.optional(strings.gameForm.periodMinutes)}
        inputMode="numeric"
      />
    </>
  );
}
