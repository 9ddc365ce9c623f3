import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row } from '../../components';
import { EVENT_TYPES, eventsOfGoalie, savePctBand } from '../../lacrosse';
import { selectBenchmark } from '../../redux';
import { strings } from '../../strings';
import { useColors } from '../../theme';
import { activeStats } from './figures';
import { useLiveGame } from './liveGame';
import { LiveText } from './parts';

const SHOTS_SHOWN = 9;
const SHAPES = { save: 'circle', goal: 'close-thick' };

const ShotMark = memo(function ShotMark({ shot }) {
  return <Icon name={SHAPES[shot]} size={16} color={useColors().shotMarks[shot]} />;
});

function RecentShots() {
  const { ink } = useColors().header;
  const events = useLiveGame((game) =>
    eventsOfGoalie(game, game.activeGoalieId)
      .filter((event) => EVENT_TYPES[event.type].shot)
      .slice(-SHOTS_SHOWN),
  );
  const shots = events.map((event) => EVENT_TYPES[event.type].shot);
  return (
    <View accessible role="img" aria-label={strings.live.recentShots(shots)} style={styles.shots}>
      {shots.length === 0 && (
        <LiveText plain size={12} color={ink}>
          {strings.live.shotsAppearHere}
        </LiveText>
      )}
      {events.map((event, index) => (
        <ShotMark key={event.id} shot={shots[index]} />
      ))}
    </View>
  );
}

function BenchmarkMark() {
  const { ink } = useColors().header;
  const { band, whose } = useLiveGame((game, state) => {
    const benchmark = selectBenchmark(state);
    return {
      band: savePctBand(activeStats(game), benchmark),
      whose: benchmark.whose,
    };
  });
  if (!band) return null;
  return (
    <Row style={styles.mark}>
      <Icon name={band === 'elite' ? 'star' : 'star-outline'} size={15} color={ink} />
      <LiveText plain testID="live-benchmark" size={12} color={ink} style={styles.markText}>
        {`${strings.benchmarks.bands[band]} ${strings.benchmarks.forWhom(whose)}`}
      </LiveText>
    </Row>
  );
}

/** The active goalie's latest shots, and a quiet mark once the save % reaches a benchmark. */
export function ShotStrip() {
  return (
    <Row style={styles.strip}>
      <RecentShots />
      <BenchmarkMark />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { height: 24, paddingHorizontal: 4, justifyContent: 'space-between' },
  shots: { flexDirection: 'row', gap: 1 },
  mark: { flexShrink: 1, gap: 3 },
  markText: { flexShrink: 1 },
});
