import { CageGrid } from '../../components';
import { placeShot, selectSession, selectWriteFailure } from '../../redux';
import { strings } from '../../strings';
import { playHaptic } from './haptics';
import { useLiveAction, useLiveGame } from './liveGame';
import { liveStyles } from './liveStyles';
import { font, LiveText } from './LiveText';
import { cageBox } from './sizes';
import { LiveButton } from './touch/LiveButton';

/** A failed write needs the toast's whole width. */
export const selectIsCageOpen = (game, state) =>
  selectSession(state, game.id).isCageOpen && !selectWriteFailure(state);

// The shot is looked up at the tap, so that a rebound does not draw the cage again.
const placeLastShot = (gameId, placement) => (dispatch, getState) =>
  dispatch(placeShot(gameId, selectSession(getState(), gameId).shotId, placement));

/** Opens over figures only, so that every button stays where it is and works. */
export function LiveCage({ top }) {
  const styles = useStyles();
  const act = useLiveAction();
  if (!useLiveGame(selectIsCageOpen)) return null;
  const renderZone = (placement) => (
    <LiveButton
      label={strings.placement.zones[placement]}
      onPress={() => act(placeLastShot, placement) && playHaptic('other')}
      style={styles.zone}
    >
      <LiveText isLarge style={styles.label}>
        {strings.placement.zones[placement].replace(' ', '\n')}
      </LiveText>
    </LiveButton>
  );
  return <CageGrid renderZone={renderZone} style={[styles.cage, { marginTop: top }]} />;
}

const useStyles = liveStyles((colors, sizes) => ({
  cage: { position: 'absolute', ...cageBox(sizes) },
  zone: { flex: 1, borderRadius: 0, borderWidth: 1, borderColor: colors.fieldBorder },
  label: font(13, colors.text, { centered: true }),
}));
