import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Caption, Panel, Strong } from '../../components';
import { formatPercent, METRICS } from '../../lacrosse';
import { strings } from '../../strings';
import { LazyChart } from './LazyChart';

const say = strings.trends;

export function TrendCard({ trend: { points, pooled, gameCount }, metric, benchmark }) {
  const { benchmark: benchmarkField, unit } = METRICS[metric];
  const goal = benchmark[benchmarkField];
  return (
    <Panel>
      {metric === 'savePct' && (
        <Strong>
          {say.pooled(formatPercent(pooled.savePct), pooled.saves, pooled.shots, gameCount)}
        </Strong>
      )}
      <ErrorBoundary fallback={<Caption>{say.chartFailed}</Caption>}>
        <View
          accessible
          role="img"
          aria-label={say.chart(say.metrics[metric], points.length)}
          style={styles.chart}
        >
          <LazyChart points={points} metric={metric} goal={goal} />
        </View>
      </ErrorBoundary>
      {goal !== undefined && <Caption>{say.dashedLine(`${goal}${unit}`, benchmark.whose)}</Caption>}
    </Panel>
  );
}

const styles = StyleSheet.create({ chart: { height: 210 } });
