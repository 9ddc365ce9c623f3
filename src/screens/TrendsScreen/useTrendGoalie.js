import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { finalGames, gamesByGoalie } from '../../lacrosse';
import { selectGames, selectGoalies, selectPreferences } from '../../redux';

/** The goalie last chosen, or else the one who had the most games when Trends first showed any. */
export function useTrendGoalie() {
  const games = useSelector(selectGames);
  const goalies = useSelector(selectGoalies);
  const { trendGoalieId } = useSelector(selectPreferences);
  const [openedOn, setOpenedOn] = useState();
  const settled = [trendGoalieId, openedOn].find((id) =>
    goalies.some((goalie) => goalie.id === id),
  );
  const busiest = useMemo(
    () => !settled && gamesByGoalie(finalGames(games))[0]?.goalieId,
    [settled, games],
  );
  if (busiest && busiest !== openedOn) setOpenedOn(busiest);
  return settled || busiest || goalies[0]?.id;
}
