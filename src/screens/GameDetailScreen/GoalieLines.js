import { Text, useWindowDimensions, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { Caption, Figure, Row, Strong, TablePanel } from '../../components';
import {
  formatClock,
  formatGaa,
  formatNumber,
  formatPercent,
  formatPeriods,
  goalieName,
  isolated,
  savePctVerdict,
} from '../../lacrosse';
import { selectChosenBenchmark, selectNames } from '../../redux';
import { strings } from '../../strings';
import { BOLD, TARGET, themedStyles } from '../../theme';

// With large text the save % moves under the name, so that the name keeps at least this width.
const LEAST_FOR_NAME = 130;

/** A line of small figures. Each one's target reaches up over the plain text above it. */
function SmallFigures({ name, column, onExplain }) {
  const styles = useStyles();
  const { stats, minutes } = column;
  const figures = [
    ['goalsAgainst', strings.stats.goalsAgainst, stats.goalsAgainst],
    minutes && ['gaa', strings.stats.names.gaa, formatGaa(minutes.gaa)],
    ['ggs', strings.stats.ggs, formatNumber(stats.ggs)],
  ].filter(Boolean);
  return (
    <View style={styles.smallFigures}>
      {figures.map(([entry, label, value]) => (
        <TouchableRipple
          key={entry}
          role="button"
          aria-label={strings.table.aboutStat(`${name}, ${label}`, value)}
          onPress={() => onExplain(entry, column)}
          style={styles.smallFigure}
        >
          <Caption>
            {`${label} `}
            <Text testID={`stat-${entry}`} style={styles.smallValue}>
              {value}
            </Text>
          </Caption>
        </TouchableRipple>
      ))}
    </View>
  );
}

function Line({ game, column, verdict, onExplain, style }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { stats, periods, minutes, isTotal } = column;
  const name = isTotal ? strings.detail.total : column.title;
  const savePct = formatPercent(stats.savePct);
  const saved = strings.stats.outOf(stats.saves, stats.shots);
  return (
    <View testID={isTotal ? 'game-line' : 'goalie-line'} style={[!isTotal && styles.line, style]}>
      <Row wrap>
        <View style={[styles.facts, { flexBasis: LEAST_FOR_NAME * fontScale }]}>
          <Strong style={styles.name}>{name}</Strong>
          {periods && (
            <Caption>
              <Text testID="periods-in-cage">{formatPeriods(periods, game)}</Text>
              {minutes && ' · '}
              {minutes && <Text testID="stat-minutes">{formatClock(minutes.seconds)}</Text>}
            </Caption>
          )}
          <SmallFigures {...{ name, column, onExplain }} />
        </View>
        <TouchableRipple
          role="button"
          aria-label={strings.table.aboutStat(`${name}, ${strings.stats.savePct}`, savePct, saved)}
          onPress={() => onExplain('savePct', column)}
          style={styles.figure}
        >
          <>
            <Figure testID="stat-savePct" style={isTotal ? styles.totalSavePct : styles.savePct}>
              {savePct}
            </Figure>
            <Caption>
              <Text testID="saves-of-shots">{saved}</Text>
              {` ${strings.detail.saved}`}
            </Caption>
          </>
        </TouchableRipple>
      </Row>
      {verdict && (
        <Caption testID="verdict" style={verdict.band && styles.praise}>
          {verdict.text}
        </Caption>
      )}
    </View>
  );
}

/** The top of the box score: a line for each of `columns`, and what none of those lines counts. */
export function GoalieLines({ game, columns, onExplain }) {
  const styles = useStyles();
  const names = useSelector(selectNames);
  const benchmark = useSelector((state) => selectChosenBenchmark(state, game.teamId));
  const bench = game.goalieIds.filter((id) => !columns.some(({ goalieId }) => goalieId === id));
  const notes = [
    game.untappedGoalsAgainst && strings.detail.chargedToNobody(game.untappedGoalsAgainst),
    game.untappedGoals && strings.detail.untappedGoals(game.untappedGoals),
    bench.length && strings.detail.bench(bench.map((id) => isolated(goalieName(names, id)))),
  ].filter(Boolean);
  return (
    <TablePanel>
      {columns.map((column, index) => (
        <Line
          key={column.key}
          {...{ game, column, onExplain }}
          verdict={!column.isTotal && savePctVerdict(column.stats, benchmark)}
          style={index > 0 && styles.divided}
        />
      ))}
      {notes.length > 0 && (
        <Caption style={[styles.line, styles.divided]}>{notes.join('\n')}</Caption>
      )}
    </TablePanel>
  );
}

const CAPTION_HEIGHT = 20;

const useStyles = themedStyles((colors) => ({
  line: { paddingVertical: 6 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  facts: { flexGrow: 1, flexShrink: 1 },
  name: { lineHeight: 20, textAlign: 'left' },
  figure: { minWidth: TARGET, minHeight: TARGET, alignItems: 'flex-end', justifyContent: 'center' },
  smallFigures: { flexDirection: 'row', flexWrap: 'wrap', marginTop: CAPTION_HEIGHT - TARGET },
  smallFigure: { minWidth: TARGET, paddingTop: TARGET - CAPTION_HEIGHT, paddingRight: 14 },
  smallValue: { color: colors.text },
  savePct: { fontSize: 30, lineHeight: 34 },
  totalSavePct: { fontSize: 16, lineHeight: 20 },
  praise: { ...BOLD, color: colors.plays.softSave.edge },
}));
