import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../../theme';
import { MARGIN, SPACE } from '../sizes';
import { Figures } from './Figures';
import { GameControls } from './GameControls';
import { LiveCage } from './LiveCage';
import { Scoreboard } from './Scoreboard';

/** The state of the game, and the controls that change it. */
export function GameHeader({ onLeave }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View>
        <Scoreboard onLeave={onLeave} />
        <Figures />
        <GameControls />
        <LiveCage />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ header }) => ({
  header: { paddingHorizontal: MARGIN, paddingBottom: SPACE, backgroundColor: header.fill },
}));
