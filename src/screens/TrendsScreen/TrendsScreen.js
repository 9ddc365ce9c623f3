import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ActionButton,
  ChipsField,
  Column,
  EmptyState,
  labelOptions,
  Page,
  PickerField,
  recordOptions,
  SpanFields,
  useSpan,
} from '../../components';
import { countFilters, MIN_TREND_POINTS, trendOf } from '../../lacrosse';
import { choosePreferences, selectGames, selectGoalies } from '../../redux';
import { strings } from '../../strings';
import { GAP, GUTTER } from '../../theme';
import { PointRow } from './PointRow';
import { TrendBenchmark } from './TrendBenchmark';
import { TrendCard } from './TrendCard';
import { useTrendGoalie } from './useTrendGoalie';

/** Why there are too few points, where it is not simply that too few games have been played. */
function whyNoTrend({ games, points }, filters) {
  if (games.length > points.length)
    return strings.trends.withoutPoint(games.length - points.length);
  if (games.length > 0 || countFilters(filters) === 0) return undefined;
  return `${strings.trends.noGames}. ${strings.trends.tryAnother(filters.teamId)}`;
}

export function TrendsScreen({ navigation }) {
  const dispatch = useDispatch();
  const games = useSelector(selectGames);
  const goalies = useSelector(selectGoalies);
  const goalieId = useTrendGoalie();
  const span = useSpan();
  const [metric, setMetric] = useState('savePct');
  const trend = useMemo(
    () => trendOf(games, { goalieId, ...span.filters }, metric),
    [games, goalieId, span.filters, metric],
  );
  const hasTrend = trend.points.length >= MIN_TREND_POINTS;
  const { teamId, pooled } = trend;

  const controls = (
    <Column style={styles.controls}>
      {goalies.length > 0 && (
        <SpanFields
          span={span}
          firstField={
            <PickerField
              label={strings.common.goalie}
              options={recordOptions(goalies)}
              value={goalieId}
              onChange={(trendGoalieId) => dispatch(choosePreferences({ trendGoalieId }))}
            />
          }
        />
      )}
      <ChipsField
        hideLabel
        label={strings.trends.metric}
        options={labelOptions(strings.trends.metrics)}
        value={metric}
        onChange={setMetric}
      />
      {hasTrend ? (
        <TrendCard {...{ trend, metric }} />
      ) : (
        <EmptyState
          icon="chart-line"
          title={strings.trends.tooFew}
          body={whyNoTrend(trend, span.filters)}
        />
      )}
      <ActionButton
        icon="table"
        label={strings.totals.title}
        onPress={() => navigation.navigate('SeasonTotals', { span: span.chosen, goalieId })}
      />
      {hasTrend && <TrendBenchmark teamId={teamId} />}
    </Column>
  );
  const guide = {
    icon: 'help-circle-outline',
    label: strings.common.guide,
    onPress: () =>
      navigation.navigate('Guide', {
        teamId,
        goalieId,
        savePct: pooled.savePct,
        shots: pooled.shots,
      }),
  };

  return (
    <Page isTab title={strings.tabs.Trends} actions={[guide]}>
      <FlatList
        data={hasTrend ? [...trend.points].reverse() : []}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item }) => <PointRow testID="trend-point" point={item} metric={metric} />}
        ListHeaderComponent={controls}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, paddingTop: GAP, gap: GAP },
  controls: { gap: 12 },
});
