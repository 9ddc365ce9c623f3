import { useDispatch, useSelector } from 'react-redux';
import { choosePreferences, selectPreferences } from '../redux';
import { strings } from '../strings';
import { ChipsField } from './forms/ChipsField';
import { labelOptions } from './forms/options';

const CHOICES = [
  {
    preference: 'benchmarkGame',
    label: strings.benchmarks.game,
    options: labelOptions(strings.benchmarks.games),
  },
  {
    preference: 'benchmarkLevel',
    label: strings.benchmarks.level,
    options: labelOptions(strings.benchmarks.levels),
  },
];

export function BenchmarkChoice() {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  return CHOICES.map(({ preference, ...field }) => (
    <ChipsField
      key={preference}
      {...field}
      value={preferences[preference]}
      onChange={(value) => dispatch(choosePreferences({ [preference]: value }))}
    />
  ));
}
