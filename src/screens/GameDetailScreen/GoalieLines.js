import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Caption, Grow, Panel, Row, Strong } from '../../components';
import {
  formatNumber,
  formatPercent,
  formatPeriods,
  goalieName,
  MIN_SHOTS_FOR_BAND,
  savePctBand,
} from '../../lacrosse';
import { selectBenchmark, selectIsBenchmarkChosen, selectNames } from '../../redux';
import { strings } from '../../strings';
import { TARGET, themedStyles } from '../../theme';

const FIGURES = [
  {
    entry: 'saves',
    label: strings.detail.savesOfShots,
    testID: 'saves-of-shots',
    of: (stats) => `${stats.saves}/${stats.shots}`,
  },
  {
    entry: 'savePct',
    label: strings.stats.savePct,
    testID: 'stat-savePct',
    of: (stats) => formatPercent(stats.savePct),
  },
  {
    entry: 'ggs',
    label: strings.stats.ggs,
    testID: 'stat-ggs',
    of: (stats) => formatNumber(stats.ggs),
  },
];

function useVerdict(teamId) {
  const benchmark = useSelector((state) => selectBenchmark(state, teamId));
  const isChosen = useSelector((state) => selectIsBenchmarkChosen(state, teamId));
  return (stats) => {
    if (!isChosen) return strings.benchmarks.choose;
    if (stats.shots < MIN_SHOTS_FOR_BAND) return strings.benchmarks.tooFewShots;
    const band = savePctBand(stats, benchmark);
    return band
      ? strings.benchmarks.verdict(band, benchmark.whose)
      : strings.benchmarks.below(benchmark.savePctGood, benchmark.whose);
  };
}

function Line({ column, periods, verdict, onExplain }) {
  const styles = useStyles();
  return (
    <View testID={column.goalieId ? 'goalie-line' : 'game-line'} style={styles.line}>
      <Row style={styles.row}>
        <Grow>
          <Strong style={styles.name}>{column.title}</Strong>
          {periods && <Caption testID="periods-in-cage">{periods}</Caption>}
        </Grow>
        {FIGURES.map(({ entry, label, testID, of }) => (
          <TouchableRipple
            key={entry}
            role="button"
            aria-label={strings.detail.aboutStat(label, of(column.stats))}
            onPress={() => onExplain(entry, column)}
            style={styles.figure}
          >
            <Strong testID={testID}>{of(column.stats)}</Strong>
          </TouchableRipple>
        ))}
      </Row>
      {verdict && (
        <Caption testID="verdict" style={styles.verdict}>
          {verdict}
        </Caption>
      )}
    </View>
  );
}

/** The top of the box score: a line for each of `columns`, and one for the bench. */
export function GoalieLines({ game, columns, onExplain }) {
  const styles = useStyles();
  const names = useSelector(selectNames);
  const verdictOn = useVerdict(game.teamId);
  const bench = game.goalieIds.filter((id) => !columns.some(({ goalieId }) => goalieId === id));
  return (
    <Panel style={styles.lines}>
      <Row aria-hidden style={styles.row}>
        <Grow />
        {FIGURES.map(({ label }) => (
          <Caption key={label} style={styles.heading}>
            {label}
          </Caption>
        ))}
      </Row>
      {columns.map((column) => (
        <Line
          key={column.key}
          column={column}
          periods={column.goalieId && formatPeriods(column.periods, game)}
          verdict={column.goalieId && verdictOn(column.stats)}
          onExplain={onExplain}
        />
      ))}
      {bench.length > 0 && (
        <Caption style={[styles.line, styles.bench]}>
          {strings.detail.bench(bench.map((id) => goalieName(names, id)))}
        </Caption>
      )}
    </Panel>
  );
}

const FIGURE_WIDTH = 62;

const useStyles = themedStyles((colors) => ({
  lines: { gap: 0, paddingVertical: 6, paddingLeft: 12, paddingRight: 4 },
  line: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: { gap: 0 },
  name: { lineHeight: 20 },
  heading: {
    width: FIGURE_WIDTH,
    fontSize: 12,
    lineHeight: 14,
    paddingBottom: 4,
    textAlign: 'center',
  },
  figure: {
    minWidth: FIGURE_WIDTH,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  verdict: { marginTop: -4, paddingBottom: 4 },
  bench: { paddingTop: 6 },
}));
