import { useState } from 'react';
import { View } from 'react-native';
import { formatScore, oncePerRecord, splitName } from '../../../lacrosse';
import { selectTeamName } from '../../../redux';
import { strings } from '../../../strings';
import { TARGET } from '../../../theme';
import { EndGameSheet } from '../fixing/EndGameSheet';
import { useLiveGame } from '../liveGame';
import { liveStyles, SELF_CONTAINED } from '../liveStyles';
import { FixedText, font, LiveText, Value } from '../LiveText';
import { LiveButton } from '../touch/LiveButton';
import { UnderCage } from './LiveCage';

const FITS_WHOLE = 16;

const scoreText = oncePerRecord(formatScore);

const useTeamName = (field) => useLiveGame((game, state) => selectTeamName(state, game[field]));

/** Two teams' names may differ only at the end, so a long name's end gets a line of its own. */
function TeamName({ field, style }) {
  const styles = useStyles();
  const name = useTeamName(field);
  const lines = name.length > FITS_WHOLE ? splitName(name).filter(Boolean) : [name];
  return (
    <View accessible style={styles.team}>
      {lines.map((line, index) => (
        <FixedText key={index} numberOfLines={2 / lines.length} style={[styles.teamName, style]}>
          {line.trim()}
        </FixedText>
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
    <UnderCage style={styles.row}>
      <CornerButton label={strings.live.leave} onPress={onLeave} />
      <TeamName field="teamId" style={styles.ownTeam} />
      <View style={styles.scoreFrame}>
        <FixedText testID="live-score" style={styles.score}>
          <Value of={scoreText} />
        </FixedText>
      </View>
      <TeamName field="opponentId" />
      <CornerButton label={strings.live.endGame} onPress={() => setEnding(true)} />
      {isEnding && <EndGameSheet onClose={() => setEnding(false)} />}
    </UnderCage>
  );
}

const useStyles = liveStyles(({ header: { ink } }, sizes) => ({
  row: { height: TARGET },
  corner: { width: TARGET, height: TARGET },
  cornerLabel: font(14, ink, { centered: true }),
  team: { flex: 1 },
  teamName: font(13, ink, { plain: true }),
  ownTeam: { textAlign: 'right' },
  // It is wide enough for "18–18", so that the names never move. A wider score spills over.
  scoreFrame: { width: sizes.score * 3, height: 32, marginHorizontal: -2 },
  score: {
    ...font(sizes.score, ink, { centered: true }),
    ...SELF_CONTAINED,
    marginHorizontal: -16,
    lineHeight: 32,
  },
}));
