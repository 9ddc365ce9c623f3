import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { noteShown, selectGame, toastCleared } from '../../redux';
import { GAP, themedStyles } from '../../theme';
import { Announcer } from './Announcer';
import { GameControls } from './GameControls';
import { GoalieLine } from './GoalieLine';
import { LiveGameProvider } from './liveGame';
import { PlayGrid } from './PlayGrid';
import { PlaysRow } from './PlaysRow';
import { Scoreboard } from './Scoreboard';
import { ShotStrip } from './ShotStrip';
import { useLeaveGame } from './useLeaveGame';

// Usable heights: what the layout needs, and what earns the shot strip and larger figures.
const HEIGHT = { least: 568, withStrip: 600, roomy: 700 };

/** Draws only the frame. Each figure subscribes by itself, so a tap leaves the grid alone. */
export function LiveGameScreen({
  route: {
    params: { gameId },
  },
}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  const status = useSelector((state) => selectGame(state, gameId)?.status);
  const leave = useLeaveGame(gameId, status);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    // A note from an earlier screen would lie over the two large buttons.
    dispatch(noteShown(null));
    return () => void dispatch(toastCleared());
  }, [dispatch]);

  if (!status) return null;
  const usable = frame.height - insets.top - insets.bottom;
  // A scroll view can take a hurried tap for a swipe, so it is used only where nothing else fits.
  const scrolls = usable < HEIGHT.least;
  const Frame = scrolls ? ScrollView : View;
  return (
    <LiveGameProvider gameId={gameId}>
      <Frame style={styles.screen}>
        <View style={[styles.header, { paddingTop: insets.top + 2 }]}>
          <Scoreboard onLeave={leave} />
          <GoalieLine isRoomy={usable >= HEIGHT.roomy && frame.width >= 385} />
          {usable >= HEIGHT.withStrip && <ShotStrip />}
        </View>
        <View
          style={[
            styles.controls,
            !scrolls && styles.still,
            { paddingBottom: insets.bottom + GAP },
          ]}
        >
          <GameControls />
          <PlaysRow />
          <PlayGrid />
        </View>
        <Announcer />
      </Frame>
    </LiveGameProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page, userSelect: 'none' },
  header: { paddingHorizontal: GAP, paddingBottom: 4, gap: 2, backgroundColor: colors.header.fill },
  controls: { flexGrow: 1, padding: GAP, gap: GAP },
  // Stops a browser from taking a smeared tap for the start of a scroll.
  still: { touchAction: 'none' },
}));
