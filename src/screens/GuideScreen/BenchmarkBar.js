import { useSelector } from 'react-redux';
import { BenchmarkChoice, Caption, Column, Strong } from '../../components';
import { formatPercent, goalieName, teamName } from '../../lacrosse';
import { selectBenchmark, selectIsBenchmarkChosen, selectNames } from '../../redux';
import { BandsPicture } from './pictures/BandsPicture';
import { page } from './prose/page';

/** The benchmark that applies, with the goalie's own figure on it, and the way to change it. */
export function BenchmarkBar({ about: { teamId, goalieId, savePct = null } }) {
  const names = useSelector(selectNames);
  const benchmark = useSelector((state) => selectBenchmark(state, teamId));
  const isChosen = useSelector((state) => selectIsBenchmarkChosen(state, teamId));
  return (
    <Column>
      <Strong>{page.benchmarks.bandsTitle(benchmark.whose)}</Strong>
      <BandsPicture benchmark={benchmark} savePct={savePct} />
      {savePct !== null && (
        <Caption testID="own-figure">
          {`▼ ${page.benchmarks.figure(goalieName(names, goalieId), formatPercent(savePct))}`}
        </Caption>
      )}
      {!isChosen && <Strong>{page.benchmarks.notChosen}</Strong>}
      <BenchmarkChoice teamId={teamId} />
      {teamId && <Caption>{page.benchmarks.forTeam(teamName(names, teamId))}</Caption>}
    </Column>
  );
}
