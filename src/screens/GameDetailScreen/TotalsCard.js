import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  Body,
  Caption,
  Figure,
  GgsBreakdown,
  Grow,
  Heading,
  Panel,
  Row,
  Sheet,
  Strong,
  Touchable,
} from '../../components';
import { EVENT_TYPES, formatPercent } from '../../lacrosse';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';

const HEADLINE_STATS = {
  savePct: formatPercent,
  ggs: String,
  clearPct: formatPercent,
  saves: String,
  goalsAgainst: String,
  shots: String,
};
const COUNTED_PLAYS = [
  'man_up_save',
  'should_save_goal',
  'man_down_goal_against',
  'clear',
  'failed_clear',
  'ground_ball',
  'caused_turnover',
  'turnover',
];

/** One goalie's figures, or the game's. Each figure opens its entry in the Guide. */
export function TotalsCard({ title, note, stats, explainsGgs, testID }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isExplaining, setExplaining] = useState(false);
  const openGuide = (entry) => navigation.navigate('Guide', { entry });
  const link = (entry, label, value) => ({
    'aria-label': strings.detail.aboutStat(label, value),
    onPress: () => openGuide(entry),
  });
  const openGgsInGuide = () => {
    setExplaining(false);
    openGuide('ggs');
  };

  return (
    <Panel testID={testID}>
      <Row>
        <Grow>
          <Heading>{title}</Heading>
          {note && <Caption>{note}</Caption>}
        </Grow>
        <View style={styles.fraction}>
          <Figure testID="saves-of-shots">{`${stats.saves}/${stats.shots}`}</Figure>
          <Caption>{strings.detail.savesOfShots}</Caption>
        </View>
      </Row>
      <Row wrap>
        {Object.entries(HEADLINE_STATS).map(([stat, format]) => (
          <Touchable
            key={stat}
            {...link(stat, strings.stats[stat], format(stats[stat]))}
            style={styles.tile}
          >
            <Caption>{strings.stats[stat]}</Caption>
            <Figure testID={`stat-${stat}`}>{format(stats[stat])}</Figure>
          </Touchable>
        ))}
      </Row>
      <View style={styles.counts}>
        {COUNTED_PLAYS.map((type) => (
          <Touchable
            key={type}
            {...link(type, EVENT_TYPES[type].plural, stats.counts[type])}
            style={styles.count}
          >
            <Strong testID={`count-${type}`} style={styles.number}>
              {stats.counts[type]}
            </Strong>
            <Caption style={styles.countLabel}>{EVENT_TYPES[type].plural}</Caption>
          </Touchable>
        ))}
      </View>
      {explainsGgs && (
        <ActionButton
          mode="text"
          icon="help-circle-outline"
          label={strings.detail.whyGgs}
          onPress={() => setExplaining(true)}
        />
      )}
      {isExplaining && (
        <Sheet
          title={strings.detail.ggsOf(title)}
          onClose={() => setExplaining(false)}
          footer={<ActionButton label={strings.detail.ggsInGuide} onPress={openGgsInGuide} />}
        >
          <Body>{strings.detail.ggsIntro}</Body>
          <GgsBreakdown stats={stats} />
        </Sheet>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  fraction: { alignItems: 'flex-end' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: colors.page,
  },
  counts: { flexDirection: 'row', flexWrap: 'wrap' },
  count: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  number: { minWidth: 22, textAlign: 'center' },
  countLabel: { flex: 1 },
}));
