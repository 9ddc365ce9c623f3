import { useNavigation, useRoute } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { pickable } from '../components';
import { selectGoalies, selectOwnTeams } from '../redux';
import { strings } from '../strings';

// A game needs a team and a goalie. Home offers the forms for those that are missing, and each of
// those forms leads on to the next, and the last to New Game.

const STEPS = [
  { screen: 'TeamForm', label: strings.home.addTeam, selectRecords: selectOwnTeams },
  { screen: 'GoalieForm', label: strings.home.addGoalie, selectRecords: selectGoalies },
];

export const selectStepsLeft = (state) =>
  STEPS.filter(({ selectRecords }) => pickable(selectRecords(state)).length === 0);

/** The screen and the params that open a step's form. */
export const routeTo = (step) => [step.screen, { isFirstStep: true }];

/** Gives the function that leaves a saved form: onward if it is one of these steps, or else back. */
export function useLeaveSavedForm() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const store = useStore();
  if (!params?.isFirstStep) return () => navigation.goBack();
  return () => {
    const [next] = selectStepsLeft(store.getState());
    navigation.replace(...(next ? routeTo(next) : ['GameForm']));
  };
}
