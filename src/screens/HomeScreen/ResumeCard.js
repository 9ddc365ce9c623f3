import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Body, Caption, Figure, Icon, Grow, Panel, Strong } from '../../components';
import { formatDayAndTime, formatScore, periodLabel } from '../../lacrosse';
import { selectTeamName } from '../../redux';
import { strings } from '../../strings';
import { themedStyles, useColors } from '../../theme';

export function ResumeCard({ game }) {
  const styles = useStyles();
  const { ink } = useColors().running;
  const navigation = useNavigation();
  const opponent = useSelector((state) => selectTeamName(state, game.opponentId));
  const versus = `${strings.common.versus(game.homeAway, opponent)} · ${periodLabel(game.currentPeriod)}`;
  return (
    <Panel
      aria-label={`${strings.home.resume} ${versus}, ${formatScore(game)}`}
      onPress={() => navigation.navigate('LiveGame', { gameId: game.id })}
      style={styles.card}
    >
      <Icon name="play-circle" size={40} color={ink} />
      <Grow>
        <Strong style={styles.ink}>{strings.home.resume}</Strong>
        <Body numberOfLines={2} style={styles.ink}>
          {versus}
        </Body>
        <Caption style={styles.ink}>{formatDayAndTime(game.startedAt)}</Caption>
      </Grow>
      <Figure style={styles.ink}>{formatScore(game)}</Figure>
    </Panel>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    backgroundColor: colors.running.fill,
  },
  ink: { color: colors.running.ink },
}));
