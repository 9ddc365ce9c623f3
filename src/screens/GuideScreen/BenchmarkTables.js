import { View } from 'react-native';
import { Body, Caption, Grow, Row, Strong } from '../../components';
import { BENCHMARK_GAMES, BENCHMARKS } from '../../lacrosse';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';
import { page } from './prose/page';
import { useAbout } from './useAbout';
import { useTeamBenchmarks } from './useTeamBenchmarks';

function BenchmarkRow({ benchmark, isOwn }) {
  const styles = useStyles();
  const level = strings.benchmarks.levels[benchmark.level];
  const figures = [`${benchmark.savePctGood}%`, `${benchmark.savePctElite}%`, benchmark.ggsGood];
  return (
    <Row
      accessible
      role="row"
      testID={isOwn ? 'own-benchmark' : undefined}
      style={[styles.row, isOwn && styles.own]}
    >
      <Grow role="rowheader">
        <Strong>{level}</Strong>
        <Caption>
          {benchmark.fromData ? page.benchmarks.fromData : page.benchmarks.ruleOfThumb}
        </Caption>
        {isOwn && <Strong style={styles.yours}>{page.benchmarks.yours}</Strong>}
      </Grow>
      {figures.map((figure, column) => (
        <Body key={page.benchmarks.columns[column]} role="cell" style={styles.cell}>
          {figure}
        </Body>
      ))}
    </Row>
  );
}

function BenchmarkTable({ game, own }) {
  const styles = useStyles();
  const title = strings.benchmarks.games[game];
  return (
    <View role="table" aria-label={page.benchmarks.tableName(title)}>
      <Row role="row" style={styles.row}>
        <Grow role="columnheader">
          <Strong>{title}</Strong>
        </Grow>
        {page.benchmarks.columns.map((column) => (
          <Caption key={column} role="columnheader" style={styles.cell}>
            {column}
          </Caption>
        ))}
      </Row>
      {BENCHMARKS.filter((benchmark) => benchmark.game === game).map((benchmark) => (
        <BenchmarkRow key={benchmark.level} benchmark={benchmark} isOwn={own.includes(benchmark)} />
      ))}
    </View>
  );
}

export function BenchmarkTables({ params }) {
  const { teamId } = useAbout(params);
  const own = useTeamBenchmarks(teamId).map(({ benchmark }) => benchmark);
  return BENCHMARK_GAMES.map((game) => <BenchmarkTable key={game} game={game} own={own} />);
}

const useStyles = themedStyles((colors) => ({
  row: { marginHorizontal: -8, paddingHorizontal: 8, paddingVertical: 4, gap: 4, borderRadius: 10 },
  own: { backgroundColor: colors.running.fill },
  yours: { fontSize: 14, color: colors.running.ink },
  cell: { width: '18%', textAlign: 'center' },
}));
