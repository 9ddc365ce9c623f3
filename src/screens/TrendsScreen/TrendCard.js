import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Caption, Panel, Strong } from '../../components';
import { formatPercent, METRICS } from '../../lacrosse';
import { strings } from '../../strings';
import { LazyChart } from './LazyChart';

export function TrendCard({ trend: { points, pooled, gameCount }, metric, benchmark }) {
  const { benchmark: benchmarkField, unit } = METRICS[metric];
  const benchmarkValue = benchmark[benchmarkField];
  return (
    <Panel>
      {metric === 'savePct' && (
        <Strong>
          {strings.trends.pooled(
            formatPercent(pooled.savePct),
            pooled.saves,
            pooled.shots,
            gameCount,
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
          <LazyChart points={points} metric={metric} benchmarkValue={benchmarkValue} />
        </View>
      </ErrorBoundary>
      {benchmarkValue !== undefined && (
        <Caption>{strings.trends.dashedLine(`${benchmarkValue}${unit}`, benchmark.whose)}</Caption>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ chart: { height: 210 } });
