import { View } from 'react-native';
import { ActionButton, Caption, Row, Strong } from '../../../components';
import { goalieName, isGoaliePlay, playsReassigned, withGoalieFrom } from '../../../lacrosse';
import { givePlayTo, putGoalieInFrom } from '../../../redux';
import { strings } from '../../../strings';
import { GAP, themedStyles } from '../../../theme';
import { GoalieChoiceSheet } from './GoalieChoiceSheet';
import { useFix } from './useFix';

export function PlayGoalieSheet({ play, onDone, ...sheet }) {
  const styles = useStyles();
  const { game, names, finishWith } = useFix(onDone);
  // Whoever is chosen would get the same plays, so they are counted with nobody in the cage.
  const covered = playsReassigned(game, withGoalieFrom(game, play.id, null));
  const renderGoalie = (id, note) => {
    const name = goalieName(names, id);
    const choice = (label, thunk) => (
      <ActionButton
        compact
        label={label}
        accessibilityLabel={`${name} ${label.toLowerCase()}`}
        onPress={() => finishWith(thunk, play.id, id)}
        style={styles.choice}
      />
    );
    return (
      <View style={styles.goalie}>
        <Strong numberOfLines={2}>
          {name}
          {note && <Caption>{` · ${note}`}</Caption>}
        </Strong>
        <Row wrap>
          {choice(strings.fixes.fromHereOn, putGoalieInFrom)}
          {isGoaliePlay(play) && choice(strings.fixes.thisPlayOnly, givePlayTo)}
        </Row>
      </View>
    );
  };
  return (
    <GoalieChoiceSheet
      {...sheet}
      title={strings.fixes.whoWasIn}
      exceptId={play.goalieId}
      {...{ game, renderGoalie }}
    >
      <Caption style={styles.covers}>{strings.fixes.fromHereCovers(covered.length)}</Caption>
    </GoalieChoiceSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  goalie: {
    paddingTop: GAP,
    paddingBottom: 12,
    gap: 4,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  covers: { paddingBottom: GAP },
  choice: { flexGrow: 1 },
}));
