import { useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  ActionButton,
  BenchmarkChoice,
  GameListRow,
  ChipsField,
  Column,
  DateRangeFields,
  Figure,
  Grow,
  labelOptions,
  Page,
  PickerField,
  EmptyState,
  recordOptions,
  Row,
  Sheet,
  withBlank,
} from '../../components';
import { METRICS, MIN_TREND_POINTS, trendOf } from '../../lacrosse';
import { selectBenchmark, selectGames, selectGoalies, selectSeasons } from '../../redux';
import { strings } from '../../strings';
import { GAP, GUTTER } from '../../theme';
import { TrendCard } from './TrendCard';

const DATE_RANGE = '(dates)';

function PointRow({ point: { game, value }, metric, onPress }) {
  return (
    <GameListRow
      testID="trend-point"
      game={game}
      onPress={onPress}
      right={<Figure>{METRICS[metric].format(value)}</Figure>}
    />
  );
}

export function TrendsScreen({ navigation }) {
  const games = useSelector(selectGames);
  const goalies = useSelector(selectGoalies);
  const seasons = useSelector(selectSeasons);
  const benchmark = useSelector(selectBenchmark);
  const [chosenGoalieId, setGoalieId] = useState();
  const [chosenSpan, setSpan] = useState('');
  const [range, setRange] = useState({});
  const [metric, setMetric] = useState('savePct');
  const [isChoosingBenchmark, setChoosingBenchmark] = useState(false);

  const spans = withBlank(strings.trends.allGames, [
    ...recordOptions(seasons),
    { value: DATE_RANGE, label: strings.trends.dateRange },
  ]);
  // A choice whose record has been deleted gives way to the default.
  const span = spans.some(({ value }) => value === chosenSpan) ? chosenSpan : '';
  const playedLast = games.find((game) => game.status === 'final')?.activeGoalieId;
  const goalieId =
    goalies.find(({ id }) => id === chosenGoalieId)?.id ?? playedLast ?? goalies[0]?.id;
  const trend = useMemo(
    () =>
      trendOf(games, { goalieId, ...(span === DATE_RANGE ? range : { seasonId: span }) }, metric),
    [games, goalieId, span, range, metric],
  );
  const hasTrend = trend.points.length >= MIN_TREND_POINTS;

  const controls = (
    <Column style={styles.controls}>
      {goalies.length > 0 && (
        <Row>
          <Grow>
            <PickerField
              label={strings.common.goalie}
              options={recordOptions(goalies)}
              value={goalieId}
              onChange={setGoalieId}
            />
          </Grow>
          <Grow>
            <PickerField
              label={strings.trends.span}
              options={spans}
              value={span}
              onChange={setSpan}
            />
          </Grow>
        </Row>
      )}
      {span === DATE_RANGE && <DateRangeFields {...range} onChange={setRange} />}
      <ChipsField
        hideLabel
        label={strings.trends.metric}
        options={labelOptions(strings.trends.metrics)}
        value={metric}
        onChange={setMetric}
      />
      {hasTrend ? (
        <TrendCard trend={trend} metric={metric} benchmark={benchmark} />
      ) : (
        <EmptyState
          icon="chart-line"
          title={strings.trends.tooFew}
          body={trend.gameCount > trend.points.length ? strings.trends.tooFewShots : undefined}
        />
      )}
      <ActionButton
        mode="text"
        icon="tune"
        label={strings.trends.benchmark(benchmark.whose)}
        onPress={() => setChoosingBenchmark(true)}
      />
    </Column>
  );
  const guide = {
    icon: 'help-circle-outline',
    label: strings.common.guide,
    onPress: () => navigation.navigate('Guide'),
  };

  return (
    <Page isTab title={strings.tabs.Trends} actions={[guide]}>
      <FlatList
        data={hasTrend ? trend.points : []}
        keyExtractor={({ game }) => game.id}
        renderItem={({ item }) => (
          <PointRow
            point={item}
            metric={metric}
            onPress={() => navigation.navigate('GameDetail', { gameId: item.game.id })}
          />
        )}
        ListHeaderComponent={controls}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
      {isChoosingBenchmark && (
        <Sheet title={strings.trends.benchmarkTitle} onClose={() => setChoosingBenchmark(false)}>
          <BenchmarkChoice />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER, gap: GAP },
  controls: { gap: 12 },
  point: { flexDirection: 'row', alignItems: 'center', paddingVertical: GAP },
});
