import { useState } from 'react';
import { View } from 'react-native';
import { splitName } from '../../lacrosse';
import { selectTeamName } from '../../redux';
import { strings } from '../../strings';
import { TARGET, themedStyles } from '../../theme';
import { scoreText } from './figures';
import { EndGameSheet } from './fixing/EndGameSheet';
import { useLiveGame } from './liveGame';
import { SELF_CONTAINED } from './liveStyles';
import { font, LiveText, Value } from './LiveText';
import { LiveButton } from './touch/LiveButton';

const FITS_ONE_LINE = 12;

const useTeamName = (field) => useLiveGame((game, state) => selectTeamName(state, game[field]));

/** Beside its side of the score. A long name's end gets a line of its own, so that it is never cut. */
function TeamName({ field, style }) {
  const styles = useStyles();
  const name = useTeamName(field);
  const lines = name.length > FITS_ONE_LINE ? splitName(name).filter(Boolean) : [name];
  return (
    <View accessible style={styles.team}>
      {lines.map((line, index) => (
        <LiveText key={index} isLarge numberOfLines={1} style={[styles.teamName, style]}>
          {line}
        </LiveText>
      ))}
    </View>
  );
}

function CornerButton({ label, onPress }) {
  const styles = useStyles();
  return (
    <LiveButton label={label} onPress={onPress} style={styles.corner}>
      <LiveText style={styles.cornerLabel}>{label}</LiveText>
    </LiveButton>
  );
}

export function Scoreboard({ onLeave }) {
  const styles = useStyles();
  const [isEnding, setEnding] = useState(false);
  return (
    <View style={styles.row}>
      <CornerButton label={strings.live.leave} onPress={onLeave} />
      <TeamName field="teamId" style={styles.ownTeam} />
      <View style={styles.scoreFrame}>
        <LiveText isLarge testID="live-score" style={styles.score}>
          <Value of={scoreText} />
        </LiveText>
      </View>
      <TeamName field="opponentId" />
      <CornerButton label={strings.live.endGame} onPress={() => setEnding(true)} />
      {isEnding && <EndGameSheet onClose={() => setEnding(false)} />}
    </View>
  );
}

const useStyles = themedStyles(({ header: { ink } }) => ({
  row: { height: TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  corner: { width: 50, height: TARGET, borderWidth: 1, borderColor: ink },
  cornerLabel: font(13, ink, { centered: true }),
  team: { flex: 1 },
  teamName: font(13, ink, { plain: true }),
  ownTeam: { textAlign: 'right' },
  // Wide enough for "18–18", so that the names never move.
  scoreFrame: { width: 74, height: 28 },
  score: { ...font(24, ink, { centered: true }), ...SELF_CONTAINED },
}));
