import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, ExportBackupButton, OptionsSheet } from '../../components';
import { countFilters } from '../../lacrosse';
import { exportCsv, selectFilters } from '../../redux';
import { strings } from '../../strings';

export function ExportButtons() {
  const dispatch = useDispatch();

  const filters = useSelector(selectFilters);
  const [isAsking, setAsking] = useState(false);
  const share = dispatch;
  return (
    <>
      <ActionButton
        icon="table"
        label={strings.settings.exportCsv}
        onPress={() => (countFilters(filters) > 0 ? setAsking(true) : share(exportCsv()))}
      />
      <ExportBackupButton />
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
