import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Caption, ConfirmDialog, RecordRow } from '../../components';
import { formatDay } from '../../lacrosse';
import { deleteSeason, selectSeasons, setActiveSeason } from '../../redux';
import { strings } from '../../strings';

export function SeasonList() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const seasons = useSelector(selectSeasons);
  const [deleting, setDeleting] = useState(null);
  return (
    <>
      {seasons.length === 0 && <Caption>{strings.settings.noSeasons}</Caption>}
      {seasons.map(({ id, label, startDate, endDate, active }) => (
        <RecordRow
          key={id}
          name={active ? strings.settings.active(label) : label}
          note={`${formatDay(startDate)} – ${formatDay(endDate)}`}
          onEdit={() => navigation.navigate('SeasonForm', { id })}
          options={[
            {
              icon: active ? 'close-circle-outline' : 'check-circle-outline',
              label: active ? strings.settings.setInactive : strings.settings.setActive,
              onPress: () => dispatch(setActiveSeason(active ? '' : id)),
            },
            {
              icon: 'delete-outline',
              label: strings.common.delete,
              onPress: () => setDeleting({ id, label }),
            },
          ]}
        />
      ))}
      <ActionButton
        icon="plus"
        label={strings.settings.addSeason}
        onPress={() => navigation.navigate('SeasonForm')}
      />
      {deleting && (
        <ConfirmDialog
          danger
          title={strings.roster.deleteTitle(deleting.label)}
          body={strings.settings.deleteSeasonBody}
          confirmLabel={strings.common.delete}
          onConfirm={() => dispatch(deleteSeason(deleting.id))}
          onClose={() => setDeleting(null)}
        />
      )}
    </>
  );
}
