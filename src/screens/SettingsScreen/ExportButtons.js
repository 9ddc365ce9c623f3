import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, OptionsSheet, useOneAtATime } from '../../components';
import { countFilters } from '../../lacrosse';
import { exportBackup, exportCsv, selectFilters } from '../../redux';
import { strings } from '../../strings';

export function ExportButtons() {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  const filters = useSelector(selectFilters);
  const [isAsking, setAsking] = useState(false);
  const share = (thunk) => oneAtATime(() => dispatch(thunk));
  return (
    <>
      <ActionButton
        icon="table"
        label={strings.settings.exportCsv}
        onPress={() => (countFilters(filters) > 0 ? setAsking(true) : share(exportCsv()))}
      />
      <ActionButton
        icon="tray-arrow-up"
        label={strings.settings.exportBackup}
        onPress={() => share(exportBackup())}
      />
      {isAsking && (
        <OptionsSheet
          title={strings.settings.whichGames}
          options={[
            { icon: 'table', label: strings.settings.allGames, onPress: () => share(exportCsv()) },
            {
              icon: 'filter-variant',
              label: strings.settings.currentFilters,
              onPress: () => share(exportCsv(filters)),
            },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
