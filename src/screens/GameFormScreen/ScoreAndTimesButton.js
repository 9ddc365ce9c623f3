import { useState } from 'react';
import { ActionButton, ScoreAndTimesSheet } from '../../components';
import { strings } from '../../strings';

export function ScoreAndTimesButton({ gameId }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        icon="scoreboard-outline"
        label={strings.scoreboard.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ScoreAndTimesSheet gameId={gameId} onClose={() => setOpen(false)} />}
    </>
  );
}
