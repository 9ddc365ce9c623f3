import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSeasons } from '../redux';
import { strings } from '../strings';
import { DateRangeFields } from './forms/DateRangeFields';
import { recordOptions, withBlank } from './forms/options';
import { PickerField } from './forms/PickerField';
import { Grow, Row } from './layout';

const DATE_RANGE = '(dates)';

/**
 * The season or dates that a screen covers. `chosen` can start another screen on the same ones,
 * and `filters` is for `filterGames`.
 */
export function useSpan(initial = { choice: '' }) {
  const seasons = useSelector(selectSeasons);
  const [chosen, setChosen] = useState(initial);
  const options = withBlank(strings.trends.allGames, [
    ...recordOptions(seasons),
    { value: DATE_RANGE, label: strings.trends.dateRange },
  ]);
  // A season that has been deleted gives way to all games.
  const choice = options.some(({ value }) => value === chosen.choice) ? chosen.choice : '';
  const { from, to } = chosen;
  const filters = useMemo(
    () => (choice === DATE_RANGE ? { from, to } : { seasonId: choice }),
    [choice, from, to],
  );
  const change = (fields) => setChosen({ ...chosen, ...fields });
  return { chosen, choice, options, filters, change };
}

/** The fields of a `useSpan`. `children` go beside its picker. */
export function SpanFields({ span: { choice, options, filters, change }, children }) {
  return (
    <>
      <Row>
        {children}
        <Grow>
          <PickerField
            label={strings.trends.span}
            options={options}
            value={choice}
            onChange={(value) => change({ choice: value })}
          />
        </Grow>
      </Row>
      {choice === DATE_RANGE && <DateRangeFields {...filters} onChange={change} />}
    </>
  );
}
