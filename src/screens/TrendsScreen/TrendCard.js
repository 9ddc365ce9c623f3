import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption, Panel, Strong } from '../../components';
import { formatPercent, isolated, METRICS } from '../../lacrosse';
import { selectBenchmark, selectTeamName } from '../../redux';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';
import { LazyChart } from './LazyChart';
import { PointRow } from './PointRow';

export function TrendCard({ trend: { points, pooled, games, teamId }, metric }) {
  const styles = useStyles();
  const benchmark = useSelector((state) => selectBenchmark(state, teamId));
  const team = useSelector((state) => selectTeamName(state, teamId));
  const hasOtherBenchmark = useSelector((state) =>
    games.some(
      (game) => game.teamId !== teamId && selectBenchmark(state, game.teamId) !== benchmark,
    ),
  );
  const [tappedGameId, setTappedGameId] = useState();
  const { benchmark: benchmarkField, unit } = METRICS[metric];
  const benchmarkValue = benchmark[benchmarkField];
  const tapped = points.findIndex(({ game }) => game.id === tappedGameId);
  const withoutPoint = games.length - points.length;
  return (
    <Panel>
      {metric === 'savePct' && (
        <Strong>
          {strings.trends.pooled(
            formatPercent(pooled.savePct),
            pooled.saves,
            pooled.shots,
            games.length,
          )}
        </Strong>
      )}
      <ErrorBoundary fallback={<Caption>{strings.trends.chartFailed}</Caption>}>
        <View
          accessible
          role="img"
          aria-label={strings.trends.chart(strings.trends.metrics[metric], points.length)}
          style={styles.chart}
        >
          <LazyChart
            {...{ points, metric, benchmarkValue, tapped }}
            onTap={(index) => setTappedGameId(points[index].game.id)}
          />
        </View>
      </ErrorBoundary>
      {tapped >= 0 && (
        <PointRow
          testID="tapped-point"
          point={points[tapped]}
          metric={metric}
          style={styles.tapped}
        />
      )}
      {benchmarkValue !== undefined && (
        <Caption>{strings.trends.dashedLine(`${benchmarkValue}${unit}`, benchmark.whose)}</Caption>
      )}
      {benchmarkValue !== undefined && hasOtherBenchmark && (
        <Caption>{strings.trends.benchmarkTeam(isolated(team))}</Caption>
      )}
      {withoutPoint > 0 && <Caption>{strings.trends.withoutPoint(withoutPoint)}</Caption>}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { height: 210 },
  tapped: { backgroundColor: colors.page },
}));
