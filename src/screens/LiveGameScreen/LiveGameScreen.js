import { useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { liveGameOpened, noteShown, selectGame } from '../../redux';
import { themedStyles } from '../../theme';
import { Announcer } from './Announcer';
import { LastPlayCard } from './card/LastPlayCard';
import { GameHeader } from './header/GameHeader';
import { GameId } from './liveGame';
import { Size } from './liveStyles';
import { PlayRow } from './PlayRow';
import { LEAST_HEIGHT, MARGIN, sizeFor, SPACE } from './sizes';
import { TouchSurface } from './touch/TouchSurface';
import { useLeaveGame } from './useLeaveGame';
import { useScreenAwake } from './useScreenAwake';

/** Draws only the frame. Each figure subscribes by itself, so a tap leaves the grid alone. */
export function LiveGameScreen({ route }) {
  const { gameId } = route.params;
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const exists = useSelector((state) => Boolean(selectGame(state, gameId)));
  const leave = useLeaveGame(gameId, exists);

  useScreenAwake();
  useLayoutEffect(() => {
    dispatch(liveGameOpened(gameId));
    // A note from an earlier screen would lie over the large buttons.
    dispatch(noteShown(null));
  }, [dispatch, gameId]);

  if (!exists) return null;
  const usable = frame.height - insets.top - insets.bottom;
  return (
    <GameId value={gameId}>
      <Size value={sizeFor(frame.width, usable)}>
        {/* A scroll view can take a hurried tap for a swipe, so it is used only where nothing else fits. */}
        <TouchSurface scrolls={usable < LEAST_HEIGHT} style={styles.screen}>
          <GameHeader onLeave={leave} />
          <View style={[styles.controls, { paddingBottom: insets.bottom + SPACE }]}>
            <PlayRow row={0} />
            <PlayRow row={1} />
            <LastPlayCard />
            <PlayRow row={2} />
            <PlayRow row={3} />
          </View>
          <Announcer />
        </TouchSurface>
      </Size>
    </GameId>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { backgroundColor: colors.page },
  controls: { flexGrow: 1, paddingHorizontal: MARGIN, paddingTop: SPACE, gap: SPACE },
}));
