import { useSelector } from 'react-redux';
import { ChipsField, ClockField, Field, TextField } from '../../components';
import { fitsHalves, HALVES, OVERTIME, periodReached } from '../../lacrosse';
import { selectGame } from '../../redux';
import { strings } from '../../strings';

const FORMATS = [
  { value: '', label: strings.gameForm.quarters },
  { value: HALVES, label: strings.gameForm.halves },
];

export function PeriodFields({ gameId }) {
  const game = useSelector((state) => selectGame(state, gameId));
  const hasOvertime = game && (periodReached(game) === OVERTIME || game.overtimeSeconds > 0);
  return (
    <>
      {(!game || fitsHalves(game)) && (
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
      {hasOvertime && (
        <Field
          as={ClockField}
          name="overtimeSeconds"
          label={strings.forms.optional(strings.gameForm.overtime)}
        />
      )}
    </>
  );
}
