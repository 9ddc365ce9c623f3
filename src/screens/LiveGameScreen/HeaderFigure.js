import { useColors } from '../../theme';
import { useLiveGameAtOnce } from './liveGame';
import { LiveText } from './parts';

// A component of its own, so that a tap changes the characters and leaves the text unrendered.
const Picked = ({ pick }) => useLiveGameAtOnce(pick);

/** Shows `pick(game, state)` in the header, within the tap's own frame. */
export function HeaderFigure({ pick, ...text }) {
  return (
    <LiveText {...text} color={useColors().header.ink}>
      <Picked pick={pick} />
    </LiveText>
  );
}
