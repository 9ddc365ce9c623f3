import { View } from 'react-native';
import { Body, Caption, Figure, Grow, PlayBadge, Row, Strong } from '../../components';
import { formatNumber, formatSigned, ggsItems, playLabel } from '../../lacrosse';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';

/** A Goalie Game Score, itemized line by line. */
export function GgsBreakdown({ stats }) {
  const styles = useStyles();
  return (
    <View>
      {ggsItems(stats.counts).map(({ type, count, each, points }) => (
        <Row key={type} testID="ggs-item" style={styles.item}>
          <PlayBadge type={type} />
          <Grow>
            <Body>{playLabel(type)}</Body>
          </Grow>
          <Caption>{`${count} × ${formatSigned(each)}`}</Caption>
          <Strong style={styles.points}>{formatSigned(points)}</Strong>
        </Row>
      ))}
      <Row style={styles.total}>
        <Strong>{strings.stats.ggs}</Strong>
        <Figure testID="ggs-total">{formatNumber(stats.ggs)}</Figure>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  item: { paddingVertical: 4 },
  points: { minWidth: 36, textAlign: 'right' },
  total: {
    justifyContent: 'space-between',
    marginTop: 4,
    paddingTop: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
