import { memo, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components';
import { EVENT_TYPES, eventsOf } from '../../../lacrosse';
import { strings } from '../../../strings';
import { themedStyles, useColors } from '../../../theme';
import { PlaysSheet } from '../fixing/PlaysSheet';
import { useLiveGame } from '../liveGame';
import { playColors, SELF_CONTAINED } from '../liveStyles';
import { font, LiveText } from '../LiveText';
import { LiveButton } from '../touch/LiveButton';

const PLAYS_SHOWN = 5;
const ICON_SIZE = 22;

const PlayIcon = memo(function PlayIcon({ type }) {
  const { edge } = playColors(useColors(), type);
  return (
    <Icon testID={`latest-${type}`} name={EVENT_TYPES[type].icon} size={ICON_SIZE} color={edge} />
  );
});

/** The oldest play's icon is reused for the newest, so that a tap builds no view. */
function LatestPlays() {
  const plays = useLiveGame(eventsOf);
  const first = Math.max(plays.length - PLAYS_SHOWN, 0);
  return plays
    .slice(first)
    .map(({ type }, index) => <PlayIcon key={(first + index) % PLAYS_SHOWN} type={type} />);
}

/** Shows the newest plays as icons, with the newest of all nearest to Undo. */
export function AllPlaysButton() {
  const styles = useStyles();
  const { link } = useColors();
  const [isOpen, setOpen] = useState(false);
  const hasPlays = useLiveGame((game) => eventsOf(game).length > 0);
  return (
    <>
      <LiveButton label={strings.live.allPlays} onPress={() => setOpen(true)} style={styles.button}>
        <View style={hasPlays && styles.frame}>
          <View testID="latest-plays" style={styles.plays}>
            <LatestPlays />
          </View>
        </View>
        <View style={styles.link}>
          <LiveText style={styles.label}>{strings.live.allPlays}</LiveText>
          <Icon name="chevron-right" size={18} color={link} />
        </View>
      </LiveButton>
      {isOpen && <PlaysSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { flex: 1, alignItems: 'stretch' },
  frame: { height: ICON_SIZE + 2, marginLeft: 6 },
  plays: { ...SELF_CONTAINED, flexDirection: 'row', gap: 5 },
  link: { flexDirection: 'row', alignItems: 'center', marginLeft: 8 },
  label: font(14, colors.link),
}));
