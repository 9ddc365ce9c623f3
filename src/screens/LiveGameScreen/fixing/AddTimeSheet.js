import { LineTimeSheet } from '../../../components';
import { stintFrom } from '../../../lacrosse';
import { useLiveGame } from '../liveGame';

export function AddTimeSheet({ lineId, onClose }) {
  const game = useLiveGame((whole) => whole);
  const stint = stintFrom(game, lineId);
  return stint ? <LineTimeSheet {...{ game, stint, onClose }} /> : null;
}
