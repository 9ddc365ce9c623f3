import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  CheckChipsField,
  ChipsField,
  ChoiceChip,
  Field,
  pickable,
  recordOptions,
} from '../../components';
import { mustStayOn } from '../../lacrosse';
import { selectGame, selectGoalies } from '../../redux';
import { strings } from '../../strings';

/** Who is on the game and, for a new one, who starts. */
export function GoalieFields({ gameId, addedGoalieId }) {
  const navigation = useNavigation();
  const { getValues, setValue } = useFormContext();
  const [goalieIds, starterId] = useWatch({ name: ['goalieIds', 'activeGoalieId'] });
  const game = useSelector((state) => selectGame(state, gameId));
  const options = recordOptions(pickable(useSelector(selectGoalies), game?.goalieIds)).map(
    (option) => ({ ...option, isLocked: Boolean(game) && mustStayOn(game, option.value) }),
  );
  const keepStarterOnGame = (ids) =>
    ids.includes(starterId) || setValue('activeGoalieId', ids[0] ?? '');

  useEffect(() => {
    if (!addedGoalieId) return;
    const ids = [...getValues('goalieIds'), addedGoalieId];
    setValue('goalieIds', ids, { shouldDirty: true, shouldValidate: true });
    if (ids.length === 1) setValue('activeGoalieId', addedGoalieId);
  }, [addedGoalieId, getValues, setValue]);
  const addGoalie = () =>
    navigation.navigate('GoalieForm', { isForGameForm: true, teamId: getValues('teamId') });

  return (
    <>
      <Field
        as={CheckChipsField}
        name="goalieIds"
        label={strings.gameForm.goalies}
        options={options}
        hint={game && strings.gameForm.lockedGoalies}
        onChange={keepStarterOnGame}
      >
        <ChoiceChip icon="plus" label={strings.goalieForm.newTitle} onPress={addGoalie} />
      </Field>
      {!game && goalieIds.length > 1 && (
        <Field
          as={ChipsField}
          name="activeGoalieId"
          label={strings.gameForm.starter}
          options={options.filter(({ value }) => goalieIds.includes(value))}
        />
      )}
    </>
  );
}
