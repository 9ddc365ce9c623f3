import { useDispatch, useSelector } from 'react-redux';
import { choosePreferences, selectPreferences } from '../redux';
import { strings } from '../strings';
import { ChipsField } from './forms/ChipsField';
import { labelOptions } from './forms/options';

const say = strings.benchmarks;
const CHOICES = [
  { preference: 'benchmarkGame', label: say.game, options: labelOptions(say.games) },
  { preference: 'benchmarkLevel', label: say.level, options: labelOptions(say.levels) },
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
