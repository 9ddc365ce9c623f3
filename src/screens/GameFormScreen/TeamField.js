import { useFormContext } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { Field, pickable, PickerField, recordOptions } from '../../components';
import { selectOwnTeams } from '../../redux';
import { strings } from '../../strings';
import { likeLastGameOf } from './startingValues';

/** In a new game, the goalies and periods follow the team. */
export function TeamField({ isNewGame, startingId }) {
  const store = useStore();
  const { setValue } = useFormContext();
  const teams = pickable(useSelector(selectOwnTeams), [startingId]);
  const followTeam = (teamId) =>
    Object.entries(likeLastGameOf(store.getState(), teamId)).forEach((field) => setValue(...field));
  return (
    <Field
      as={PickerField}
      name="teamId"
      label={strings.gameForm.team}
      options={recordOptions(teams)}
      onChange={isNewGame ? followTeam : undefined}
    />
  );
}
