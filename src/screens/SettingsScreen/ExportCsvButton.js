import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, OptionsSheet } from '../../components';
import { countFilters, describeFilters, finalGames } from '../../lacrosse';
import { exportCsv, selectFilters, selectGames, selectNames } from '../../redux';
import { strings } from '../../strings';

function WhichGames({ filters, onClose }) {
  const dispatch = useDispatch();
  const games = useSelector(selectGames);
  const described = describeFilters(filters, useSelector(selectNames)).join(' · ');
  const counted = (some) => strings.settings.finishedGames(finalGames(games, some).length);
  const options = [
    {
      icon: 'table',
      label: strings.settings.allGames,
      note: counted({}),
      onPress: () => dispatch(exportCsv()),
    },
    {
      icon: 'filter-variant',
      label: strings.settings.currentFilters,
      note: `${described}: ${counted(filters)}`,
      onPress: () => dispatch(exportCsv(filters)),
    },
  ];
  return <OptionsSheet title={strings.settings.whichGames} {...{ options, onClose }} />;
}

export function ExportCsvButton() {
  const dispatch = useDispatch();
  const filters = useSelector(selectFilters);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        icon="table"
        label={strings.settings.exportCsv}
        onPress={() => (countFilters(filters) > 0 ? setAsking(true) : dispatch(exportCsv()))}
      />
      {isAsking && <WhichGames filters={filters} onClose={() => setAsking(false)} />}
    </>
  );
}
