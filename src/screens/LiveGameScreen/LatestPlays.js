import { memo } from 'react';
import { Text, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { EVENT_TYPE_IDS, EVENT_TYPES, eventsOf } from '../../lacrosse';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';
import { iconCharacter, iconFont } from './iconText';
import { useLiveGame } from './liveGame';
import { playColors, SELF_CONTAINED } from './liveStyles';
import { font, LiveText } from './LiveText';

const PLAYS_SHOWN = 5;

const PlayIcon = memo(function PlayIcon({ type, style }) {
  return (
    <Text allowFontScaling={false} testID={`latest-${type}`} style={style}>
      {iconCharacter(EVENT_TYPES[type].icon)}
    </Text>
  );
});

function Icons({ styles }) {
  const plays = useLiveGame((game) => eventsOf(game).slice(-PLAYS_SHOWN), shallowEqual);
  if (plays.length === 0) return <LiveText style={styles.none}>{strings.live.noPlays}</LiveText>;
  return plays.map(({ id, type }) => <PlayIcon key={id} type={type} style={styles[type]} />);
}

/** The newest plays, with the newest of all beside Undo. A screen reader has Undo and All plays. */
export function LatestPlays() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View testID="latest-plays" style={styles.plays}>
        <Icons styles={styles} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ...Object.fromEntries(
    EVENT_TYPE_IDS.map((type) => [type, iconFont(26, playColors(colors, type).edge)]),
  ),
  // A touch that began on an icon would be lost if the icon went from under it.
  frame: { flex: 1, pointerEvents: 'box-only' },
  plays: {
    ...SELF_CONTAINED,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
  },
  none: { ...font(13, colors.caption, { plain: true, centered: true }), flex: 1 },
}));
