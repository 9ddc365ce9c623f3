import { View } from 'react-native';
import { formatPercent } from '../../../lacrosse';
import { strings } from '../../../strings';
import { activeStats } from '../activeStats';
import { liveStyles, SELF_CONTAINED } from '../liveStyles';
import { FixedText, font, Value } from '../LiveText';
import { MARGIN } from '../sizes';
import { UnderCage } from './LiveCage';

const COUNTS = { saves: 'live-saves', goalsAgainst: 'live-ga', shots: 'live-sog' };
const LABEL_HEIGHT = 14;

const savePctText = (game) => formatPercent(activeStats(game).savePct);

/** The four figures of the goalie in the cage. */
export function Figures() {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.savePct}>
        <FixedText style={styles.label}>{strings.stats.savePct}</FixedText>
        <FixedText testID="live-save-pct" style={styles.percent}>
          <Value of={savePctText} />
        </FixedText>
      </View>
      <UnderCage style={styles.counts}>
        {Object.entries(COUNTS).map(([stat, testID]) => (
          <View key={stat} accessible style={styles.counted}>
            <FixedText style={styles.label}>{strings.stats[stat]}</FixedText>
            <FixedText testID={testID} style={styles.count}>
              <Value of={(game) => activeStats(game)[stat]} />
            </FixedText>
          </View>
        ))}
      </UnderCage>
    </View>
  );
}

const useStyles = liveStyles(({ header: { ink } }, sizes) => {
  const height = sizes.percent + LABEL_HEIGHT;
  const overLabel = (size, options) => ({
    ...font(size, ink, options),
    ...SELF_CONTAINED,
    // This puts figures of either size on one baseline.
    top: (sizes.percent - size) * 0.84,
    bottom: LABEL_HEIGHT,
    lineHeight: size,
  });
  return {
    row: { height: sizes.figures, flexDirection: 'row', alignItems: 'center', paddingBottom: 6 },
    label: { ...font(12, ink, { plain: true }), lineHeight: LABEL_HEIGHT },
    savePct: {
      width: sizes.percentWidth - MARGIN,
      height,
      marginLeft: MARGIN,
      justifyContent: 'flex-end',
    },
    percent: overLabel(sizes.percent),
    counts: { flex: 1, height, marginLeft: MARGIN },
    counted: { flex: 1, height, alignItems: 'center', justifyContent: 'flex-end' },
    count: overLabel(sizes.count, { centered: true }),
  };
});
