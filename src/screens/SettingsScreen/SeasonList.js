import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Caption, RecordRow } from '../../components';
import { formatDay } from '../../lacrosse';
import { deleteSeason, selectSeasons, setActiveSeason } from '../../redux';
import { strings } from '../../strings';

function SeasonRow({ season, seasons }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, label, startDate, endDate, active } = season;
  return (
    <RecordRow
      kind="seasons"
      record={season}
      peers={seasons}
      name={active ? strings.settings.active(label) : label}
      facts={[`${formatDay(startDate)} – ${formatDay(endDate)}`]}
      onEdit={() => navigation.navigate('SeasonForm', { id })}
      action={{
        icon: active ? 'close-circle-outline' : 'check-circle-outline',
        label: active ? strings.settings.setInactive : strings.settings.setActive,
        onPress: () => dispatch(setActiveSeason(active ? '' : id)),
      }}
      deletion={{
        danger: true,
        title: strings.roster.deleteTitle(label),
        body: strings.settings.deleteSeasonBody,
        confirmLabel: strings.common.delete,
        onConfirm: () => dispatch(deleteSeason(id)),
      }}
    />
  );
}

export function SeasonList() {
  const navigation = useNavigation();
  const seasons = useSelector(selectSeasons);
  return (
    <>
      {seasons.length === 0 && <Caption>{strings.settings.noSeasons}</Caption>}
      {seasons.map((season) => (
        <SeasonRow key={season.id} {...{ season, seasons }} />
      ))}
      <ActionButton
        icon="plus"
        label={strings.settings.addSeason}
        onPress={() => navigation.navigate('SeasonForm')}
      />
    </>
  );
}
