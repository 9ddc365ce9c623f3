import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { pickable, Sheet, SHEET_ROWS, SheetRow } from '../../../components';
import { selectGoalies } from '../../../redux';
import { strings } from '../../../strings';

/**
 * Lists every goalie but `exceptId`, those on the game first, as `renderGoalie(id, note)`. The last
 * row adds a goalie to the roster.
 */
export function GoalieChoiceSheet({ game, exceptId, renderGoalie, children, ...sheet }) {
  const navigation = useNavigation();
  const roster = pickable(useSelector(selectGoalies)).map(({ id }) => id);
  const ids = [...new Set([...game.goalieIds, ...roster])].filter((id) => id !== exceptId);
  // The sheet steps aside for the goalie form, and comes back with the new goalie in its list.
  if (!useIsFocused()) return null;
  return (
    <Sheet {...sheet} contentStyle={SHEET_ROWS}>
      {children}
      {ids.map((id) => (
        <Fragment key={id}>
          {renderGoalie(id, !game.goalieIds.includes(id) && strings.fixes.notOnGame)}
        </Fragment>
      ))}
      <SheetRow
        leadsOn
        icon="plus"
        label={strings.goalieForm.newTitle}
        onPress={() => navigation.navigate('GoalieForm', { teamId: game.teamId })}
      />
    </Sheet>
  );
}
