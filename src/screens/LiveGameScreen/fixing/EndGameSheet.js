import { ConfirmDialog } from '../../../components';
import { endGame, selectTeamName } from '../../../redux';
import { strings } from '../../../strings';
import { formatScore } from '../../../lacrosse';
import { useLiveAction, useLiveGame } from '../liveGame';

const useTeamName = (field) => useLiveGame((game, state) => selectTeamName(state, game[field]));

export function EndGameSheet({ onClose }) {
  const act = useLiveAction();
  return (
    <ConfirmDialog
      title={strings.live.endTitle}
      body={strings.live.endBody(
        useTeamName('teamId'),
        useLiveGame(formatScore),
        useTeamName('opponentId'),
      )}
      confirmLabel={strings.live.endGame}
      cancelLabel={strings.live.keepRecording}
      onConfirm={() => act(endGame)}
      onClose={onClose}
    />
  );
}
