import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconAction, Grow } from '../../components';
import { formatPercent } from '../../lacrosse';
import { selectGoalieName } from '../../redux';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { activeStats, sharedSavePct } from './figures';
import { HeaderFigure } from './HeaderFigure';
import { useLiveGameAtOnce } from './liveGame';
import { LiveText } from './parts';

function Labelled({ label, style, ...value }) {
  return (
    <View accessible style={[styles.labelled, style]}>
      <LiveText plain size={12} color={useColors().header.ink}>
        {label}
      </LiveText>
      <HeaderFigure {...value} />
    </View>
  );
}

function GameTotal() {
  const isShared = useLiveGameAtOnce((game) => sharedSavePct(game) !== null);
  return (
    isShared && (
      <Labelled
        label={strings.live.gameTotal}
        testID="live-game-save-pct"
        size={15}
        maxFontSizeMultiplier={1}
        pick={sharedSavePct}
        style={styles.total}
      />
    )
  );
}

const COUNTS = { saves: 'live-saves', goalsAgainst: 'live-ga', shots: 'live-sog' };

export function GoalieLine({ isRoomy }) {
  const navigation = useNavigation();
  const { ink } = useColors().header;
  return (
    <View style={[styles.line, isRoomy && styles.roomyLine]}>
      <Grow style={styles.goalie}>
        <HeaderFigure
          testID="live-goalie"
          size={isRoomy ? 16 : 14}
          pick={(game, state) => selectGoalieName(state, game.activeGoalieId)}
        />
        <View style={styles.percents}>
          <HeaderFigure
            testID="live-save-pct"
            size={isRoomy ? 44 : 35}
            pick={(game) => formatPercent(activeStats(game).savePct)}
            style={styles.percent}
          />
          <GameTotal />
        </View>
      </Grow>
      {Object.entries(COUNTS).map(([stat, testID]) => (
        <Labelled
          key={stat}
          label={strings.stats[stat]}
          testID={testID}
          size={isRoomy ? 24 : 22}
          pick={(game) => activeStats(game)[stat]}
          style={styles.count}
        />
      ))}
      <IconAction
        icon="help-circle-outline"
        label={strings.common.guide}
        color={ink}
        onPress={() => navigation.navigate('Guide', { entry: 'whichButton' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 56, flexDirection: 'row', alignItems: 'flex-end' },
  roomyLine: { height: 72 },
  goalie: { paddingLeft: 4 },
  percents: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  percent: { flexShrink: 0 },
  labelled: { alignItems: 'center' },
  total: { flexShrink: 1 },
  count: { minWidth: 38, paddingHorizontal: 2, paddingBottom: 4 },
});
