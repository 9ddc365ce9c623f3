import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { benchmarkStatedBy } from '../lacrosse';
import { chooseBenchmark, selectBenchmark, selectIsBenchmarkChosen } from '../redux';
import { strings } from '../strings';
import { ChipsField } from './forms/ChipsField';
import { labelOptions } from './forms/options';

export const BENCHMARK_FIELDS = [
  {
    name: 'benchmarkGame',
    label: strings.benchmarks.game,
    options: labelOptions(strings.benchmarks.games),
  },
  {
    name: 'benchmarkLevel',
    label: strings.benchmarks.level,
    options: labelOptions(strings.benchmarks.levels),
  },
];

/**
 * Chooses the benchmark of the team `teamId`, or without one the benchmark in the preferences.
 * Nothing is stored until both boys or girls and a level have been chosen.
 */
export function BenchmarkChoice({ teamId }) {
  const dispatch = useDispatch();
  const { game, level } = useSelector((state) => selectBenchmark(state, teamId));
  const isChosen = useSelector((state) => selectIsBenchmarkChosen(state, teamId));
  const [half, setHalf] = useState({});
  const shown = isChosen ? { benchmarkGame: game, benchmarkLevel: level } : half;
  const choose = (choice) =>
    benchmarkStatedBy(choice) ? dispatch(chooseBenchmark(teamId, choice)) : setHalf(choice);
  return BENCHMARK_FIELDS.map(({ name, ...field }) => (
    <ChipsField
      key={name}
      {...field}
      value={shown[name]}
      onChange={(value) => choose({ ...shown, [name]: value })}
    />
  ));
}
