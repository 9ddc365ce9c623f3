import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, Body, Icon, ConfirmDialog, Row, Sheet } from '../../components';
import { periodLabel } from '../../lacrosse';
import { endGame, movePeriod, selectTeamName } from '../../redux';
import { strings } from '../../strings';
import { TARGET, useColors } from '../../theme';
import { scoreText } from './figures';
import { HeaderFigure } from './HeaderFigure';
import { useLiveAction, useLiveGame } from './liveGame';
import { LiveButton, LiveText } from './parts';

const useScoreLine = () =>
  useLiveGame((game, state) => ({
    score: scoreText(game),
    period: game.currentPeriod,
    homeAway: game.homeAway,
    team: selectTeamName(state, game.teamId),
    opponent: selectTeamName(state, game.opponentId),
  }));

function ScoreButton({ onPress }) {
  const { ink } = useColors().header;
  const { score, period, homeAway, opponent } = useScoreLine();
  const versus = strings.common.versus(homeAway, opponent);
  return (
    <LiveButton
      label={strings.live.scoreboard(score, periodLabel(period), versus)}
      onPress={onPress}
      style={styles.score}
    >
      <Row>
        <HeaderFigure testID="live-score" size={24} pick={scoreText} />
        <View style={styles.period}>
          <HeaderFigure
            testID="live-period"
            size={18}
            pick={(game) => periodLabel(game.currentPeriod)}
          />
          <Icon name="menu-down" size={20} color={ink} />
        </View>
      </Row>
      <LiveText plain size={13} color={ink} style={styles.versus}>
        {versus}
      </LiveText>
    </LiveButton>
  );
}

function PeriodSheet({ onClose }) {
  const act = useLiveAction();
  const { period } = useScoreLine();
  const goBack = () => {
    onClose();
    act(movePeriod, -1);
  };
  return (
    <Sheet title={strings.live.periodTitle(periodLabel(period))} onClose={onClose}>
      <Body>{period > 1 ? strings.live.periodHelp : strings.live.firstPeriod}</Body>
      {period > 1 && (
        <ActionButton
          testID="confirm"
          mode="contained"
          label={strings.live.goBackTo(periodLabel(period - 1))}
          onPress={goBack}
        />
      )}
    </Sheet>
  );
}

function EndGameDialog({ onClose }) {
  const act = useLiveAction();
  const { team, score, opponent } = useScoreLine();
  return (
    <ConfirmDialog
      title={strings.live.endTitle}
      body={strings.live.endBody(team, score, opponent)}
      confirmLabel={strings.live.endGame}
      cancelLabel={strings.live.keepRecording}
      onConfirm={() => act(endGame)}
      onClose={onClose}
    />
  );
}

function CornerButton({ label, onPress }) {
  const { ink } = useColors().header;
  return (
    <LiveButton label={label} onPress={onPress} style={styles.corner}>
      <LiveText size={15} color={ink}>
        {label}
      </LiveText>
    </LiveButton>
  );
}

export function Scoreboard({ onLeave }) {
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <Row style={styles.row}>
      <CornerButton label={strings.live.leave} onPress={onLeave} />
      <ScoreButton onPress={() => setOpen('period')} />
      <CornerButton label={strings.live.endGame} onPress={() => setOpen('end')} />
      {open === 'period' && <PeriodSheet onClose={close} />}
      {open === 'end' && <EndGameDialog onClose={close} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { height: TARGET },
  corner: { width: 84, height: TARGET },
  score: { flex: 1, height: TARGET },
  period: { flexDirection: 'row', alignItems: 'center' },
  versus: { maxWidth: '100%' },
});
