import { useState } from 'react';
import { View } from 'react-native';
import { strings } from '../../strings';
import { TARGET } from '../../theme';
import { ControlButton } from './ControlButton';
import { PlaysSheet } from './fixing/PlaysSheet';
import { LatestPlays } from './LatestPlays';
import { liveStyles } from './liveStyles';
import { SPACE } from './sizes';
import { UndoButton } from './UndoButton';

export function PlaysRow() {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <View style={styles.row}>
      <ControlButton
        icon="format-list-bulleted"
        label={strings.live.allPlays}
        onPress={() => setOpen(true)}
        style={styles.allPlays}
      />
      <LatestPlays />
      <UndoButton />
      {isOpen && <PlaysSheet onClose={() => setOpen(false)} />}
    </View>
  );
}

const useStyles = liveStyles((colors, sizes) => ({
  row: { height: TARGET, flexDirection: 'row', gap: SPACE },
  allPlays: { width: sizes.left },
}));
