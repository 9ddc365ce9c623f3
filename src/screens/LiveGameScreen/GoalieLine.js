import { View } from 'react-native';
import { LongName } from '../../components';
import { activeGoalieOf, formatPercent, savePctBand } from '../../lacrosse';
import { selectBenchmark, selectGoalieName, selectIsBenchmarkChosen } from '../../redux';
import { strings } from '../../strings';
import { activeStats, sharedSavePct } from './figures';
import { useLiveGame } from './liveGame';
import { liveStyles, SELF_CONTAINED } from './liveStyles';
import { font, LiveText, Value } from './LiveText';
import { PeriodButton } from './PeriodButton';
import { NAME_LINE } from './sizes';

const COUNTS = { saves: 'live-saves', goalsAgainst: 'live-ga', shots: 'live-sog' };

const savePctText = (game) => formatPercent(activeStats(game).savePct);

function verdict(game, state) {
  if (!selectIsBenchmarkChosen(state, game.teamId)) return '';
  const benchmark = selectBenchmark(state, game.teamId);
  const band = savePctBand(activeStats(game), benchmark);
  return band ? strings.benchmarks.verdict(band, benchmark.whose) : '';
}

function GoalieName() {
  const styles = useStyles();
  const name = useLiveGame((game, state) => selectGoalieName(state, activeGoalieOf(game)));
  return (
    <View accessible testID="live-goalie" style={styles.goalie}>
      <LongName as={LiveText} isLarge name={name} style={styles.name} />
    </View>
  );
}

function GameTotal() {
  const styles = useStyles();
  const isShared = useLiveGame((game) => sharedSavePct(game) !== null);
  return (
    isShared && (
      <LiveText isLarge style={styles.label}>
        {` · ${strings.live.gameTotal} `}
        <LiveText isLarge testID="live-game-save-pct">
          <Value of={sharedSavePct} />
        </LiveText>
      </LiveText>
    )
  );
}

/** The goalie in the cage, her figures, and the period. */
export function GoalieLine() {
  const styles = useStyles();
  return (
    <>
      <View style={styles.nameLine}>
        <GoalieName />
        <LiveText isLarge testID="live-benchmark" style={styles.label}>
          <Value of={verdict} />
        </LiveText>
      </View>
      <View style={styles.figures}>
        <View accessible style={styles.savePct}>
          <LiveText isLarge numberOfLines={1} style={styles.label}>
            {strings.stats.savePct}
            <GameTotal />
          </LiveText>
          <LiveText isLarge testID="live-save-pct" style={styles.percent}>
            <Value of={savePctText} />
          </LiveText>
        </View>
        {Object.entries(COUNTS).map(([stat, testID]) => (
          <View key={stat} accessible style={styles.counted}>
            <LiveText isLarge style={styles.label}>
              {strings.stats[stat]}
            </LiveText>
            <LiveText isLarge testID={testID} style={styles.count}>
              <Value of={(game) => activeStats(game)[stat]} />
            </LiveText>
          </View>
        ))}
        <PeriodButton />
      </View>
    </>
  );
}

const useStyles = liveStyles(({ header: { ink } }, sizes) => {
  const label = font(12, ink, { plain: true });
  const percent = font(sizes.percent, ink);
  const height = label.lineHeight + percent.lineHeight;
  const underLabel = { ...SELF_CONTAINED, top: label.lineHeight };
  return {
    nameLine: { height: NAME_LINE, flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    goalie: { flex: 1, flexDirection: 'row' },
    name: font(14, ink),
    figures: { height: sizes.figures, flexDirection: 'row', alignItems: 'flex-end' },
    label,
    savePct: { flex: 1, height },
    percent: { ...percent, ...underLabel },
    counted: { width: 42, height, alignItems: 'center' },
    count: {
      ...font(sizes.count, ink, { centered: true }),
      ...underLabel,
      lineHeight: percent.lineHeight,
    },
  };
});
