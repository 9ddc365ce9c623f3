import { useSelector } from 'react-redux';
import {
  ChipsField,
  DateRangeFields,
  labelOptions,
  PickerField,
  recordOptions,
  Sheet,
  SheetButtons,
  withBlank,
} from '../../components';
import { distinctLocations, NO_SEASON } from '../../lacrosse';
import {
  selectGames,
  selectGoalies,
  selectHasSeveralTeams,
  selectOpponents,
  selectOwnTeams,
  selectSeasons,
} from '../../redux';
import { strings } from '../../strings';

/** Each choice applies at once, so closing the sheet any way keeps it. */
export function FilterSheet({ filters, matches, onChange, onClose }) {
  const goalies = useSelector(selectGoalies);
  const teams = useSelector(selectOwnTeams);
  const hasSeveralTeams = useSelector(selectHasSeveralTeams);
  const seasons = useSelector(selectSeasons);
  // Only the opponents and locations of games are offered. A chosen one stays on offer after its
  // last game is gone, so that the user can see why the list is empty.
  const inUse = [...useSelector(selectGames), filters];
  const locations = distinctLocations(inUse);
  const opponentIds = new Set(inUse.map(({ opponentId }) => opponentId));
  const opponents = useSelector(selectOpponents).filter(({ id }) => opponentIds.has(id));

  const field = (name, label, options) => ({
    label,
    options: withBlank(strings.common.any, options),
    value: filters[name],
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const clear = () => {
    onChange({});
    onClose();
  };
  const footer = (
    <SheetButtons
      quiet={{ label: strings.history.clear, onPress: clear }}
      confirm={{ label: strings.history.show(matches), onPress: onClose }}
    />
  );

  return (
    <Sheet title={strings.history.filters} onClose={onClose} footer={footer}>
      <ChipsField
        {...field('status', strings.history.status, labelOptions(strings.common.statuses))}
      />
      {hasSeveralTeams && (
        <PickerField {...field('teamId', strings.common.team, recordOptions(teams))} />
      )}
      <PickerField {...field('goalieId', strings.common.goalie, recordOptions(goalies))} />
      <PickerField {...field('opponentId', strings.common.opponent, recordOptions(opponents))} />
      <PickerField
        {...field('seasonId', strings.common.season, [
          ...recordOptions(seasons),
          { value: NO_SEASON, label: strings.common.noSeason },
        ])}
      />
      <PickerField
        {...field(
          'location',
          strings.common.location,
          locations.map((label) => ({ value: label, label })),
        )}
      />
      <DateRangeFields
        from={filters.from}
        to={filters.to}
        onChange={(range) => onChange({ ...filters, ...range })}
      />
    </Sheet>
  );
}
