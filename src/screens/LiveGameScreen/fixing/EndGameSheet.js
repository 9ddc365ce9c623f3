import { ScoreAndTimesSheet } from '../../../components';
import { endGame } from '../../../redux';
import { strings } from '../../../strings';
import { useLiveGame } from '../liveGame';

export function EndGameSheet({ onClose }) {
  return (
    <ScoreAndTimesSheet
      gameId={useLiveGame((game) => game.id)}
      title={strings.scoreboard.endTitle}
      cancelLabel={strings.scoreboard.keepRecording}
      confirmLabel={strings.live.endGame}
      thunk={endGame}
      onClose={onClose}
    />
  );
}
