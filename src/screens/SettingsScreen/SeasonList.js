import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ActionButton, Caption, RecordRow } from '../../components';
import { formatDay } from '../../lacrosse';
import { selectSeasons, setActiveSeason } from '../../redux';
import { strings } from '../../strings';

export function SeasonList() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const seasons = useSelector(selectSeasons);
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
          ]}
        />
      ))}
      <ActionButton
        icon="plus"
        label={strings.settings.addSeason}
        onPress={() => navigation.navigate('SeasonForm')}
      />
    </>
  );
}
