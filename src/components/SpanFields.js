import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectHasSeveralTeams, selectOwnTeams, selectSeasons } from '../redux';
import { strings } from '../strings';
import { DateRangeFields } from './forms/DateRangeFields';
import { recordOptions, withBlank } from './forms/options';
import { PickerField } from './forms/PickerField';
import { Grow, Row } from './layout';

const DATE_RANGE = '(dates)';

/** A season or team that has been deleted since it was chosen gives way to all of them. */
const stillOffered = (options, choice) =>
  options.some(({ value }) => value === choice) ? choice : '';

/**
 * The games that a screen covers: a season or dates, and a team. `filters` is for `filterGames`.
 * `chosen` holds only what the user has picked, and can be another screen's `initial` value.
 */
export function useSpan(initial = {}) {
  const seasons = useSelector(selectSeasons);
  const teams = useSelector(selectOwnTeams);
  const hasSeveralTeams = useSelector(selectHasSeveralTeams);
  const [chosen, setChosen] = useState(initial);
  const spanOptions = [
    ...recordOptions(seasons),
    { value: DATE_RANGE, label: strings.trends.dateRange },
  ];
  const teamOptions = hasSeveralTeams ? recordOptions(teams) : [];
  const choice = stillOffered(spanOptions, chosen.choice);
  const teamId = stillOffered(teamOptions, chosen.teamId);
  const { from, to } = chosen;
  const filters = useMemo(
    () => (choice === DATE_RANGE ? { teamId, from, to } : { teamId, seasonId: choice }),
    [teamId, choice, from, to],
  );
  const change = (fields) => setChosen({ ...chosen, ...fields });
  return { chosen, choice, spanOptions, teamOptions, filters, change };
}

/** The fields of a `useSpan`, after a screen's own `firstField` if it has one. Two share a row. */
export function SpanFields({ span, firstField }) {
  const { choice, spanOptions, teamOptions, filters, change } = span;
  const teamField = teamOptions.length > 0 && (
    <PickerField
      label={strings.common.team}
      options={withBlank(strings.trends.allTeams, teamOptions)}
      value={filters.teamId}
      onChange={(teamId) => change({ teamId })}
    />
  );
  const [beside, below] = [firstField, teamField].filter(Boolean);
  return (
    <>
      <Row>
        {beside && <Grow>{beside}</Grow>}
        <Grow>
          <PickerField
            label={strings.trends.span}
            options={withBlank(strings.trends.allGames, spanOptions)}
            value={choice}
            onChange={(value) => change({ choice: value })}
          />
        </Grow>
      </Row>
      {choice === DATE_RANGE && (
        <DateRangeFields from={filters.from} to={filters.to} onChange={change} />
      )}
      {below}
    </>
  );
}
