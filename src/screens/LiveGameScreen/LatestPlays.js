import { memo } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon } from '../../components';
import { EVENT_TYPES, playLabel } from '../../lacrosse';
import { strings } from '../../strings';
import { themedStyles, useColors } from '../../theme';
import { useLiveGame } from './liveGame';
import { playColors } from './liveStyles';
import { font, LiveText } from './LiveText';

const PLAYS_SHOWN = 5;

const PlayIcon = memo(function PlayIcon({ type }) {
  return (
    <Icon name={EVENT_TYPES[type].icon} size={26} color={playColors(useColors(), type).edge} />
  );
});

/** The newest plays, with the newest of all beside Undo. */
export function LatestPlays() {
  const styles = useStyles();
  const plays = useLiveGame((game) => game.events.slice(-PLAYS_SHOWN), shallowEqual);
  const label = strings.live.latestPlays(plays.map(({ type }) => playLabel(type)));
  return (
    <View accessible role="img" aria-label={label} testID="latest-plays" style={styles.plays}>
      {plays.length === 0 && <LiveText style={styles.none}>{strings.live.noPlays}</LiveText>}
      {plays.map(({ id, type }) => (
        <PlayIcon key={id} type={type} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plays: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    // A touch that began on an icon would be lost if the icon went from under it.
    pointerEvents: 'box-only',
  },
  none: { ...font(13, colors.caption, { plain: true, centered: true }), flex: 1 },
}));
