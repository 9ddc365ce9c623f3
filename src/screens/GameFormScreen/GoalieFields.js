import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  Caption,
  CheckChipsField,
  ChipsField,
  Field,
  pickable,
  recordOptions,
} from '../../components';
import { eventsOfGoalie } from '../../lacrosse';
import { selectGame, selectGoalies } from '../../redux';
import { strings } from '../../strings';

/** Who is on the game and, for a new one, who starts. */
export function GoalieFields({ gameId }) {
  const { setValue } = useFormContext();
  const [goalieIds, starterId] = useWatch({ name: ['goalieIds', 'activeGoalieId'] });
  const game = useSelector((state) => selectGame(state, gameId));
  const mustStay = (id) =>
    Boolean(game) && (game.activeGoalieId === id || eventsOfGoalie(game, id).length > 0);
  const options = recordOptions(pickable(useSelector(selectGoalies), game?.goalieIds)).map(
    (option) => ({
      ...option,
      isLocked: mustStay(option.value),
    }),
  );
  const keepStarterOnGame = (ids) =>
    ids.includes(starterId) || setValue('activeGoalieId', ids[0] ?? '');

  return (
    <>
      <Field
        as={CheckChipsField}
        name="goalieIds"
        label={strings.gameForm.goalies}
        options={options}
        onChange={keepStarterOnGame}
      />
      {game && <Caption>{strings.gameForm.lockedGoalies}</Caption>}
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
