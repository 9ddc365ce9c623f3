import { Icon, ListRow, TABLE_INSET } from '../../components';
import { goaliesWhoPlayed, isFinal, isScoreKept, lacksTime } from '../../lacrosse';
import { strings } from '../../strings';
import { BOLD, themedStyles, useColors } from '../../theme';

/** Leads to Score and times where a finished game has no result, or a goalie's time is missing. */
export function WhatIsMissing({ game, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  const missing = [
    isFinal(game) && !isScoreKept(game) && strings.detail.lacksResult,
    goaliesWhoPlayed(game).some((id) => lacksTime(game, id)) && strings.detail.lacksTime,
  ].filter(Boolean);
  if (missing.length === 0) return null;
  return (
    <ListRow
      testID="what-is-missing"
      title={strings.scoreboard.title}
      description={missing.join(' ')}
      descriptionNumberOfLines={0}
      right={<Icon name="chevron-right" color={colors.hint.ink} />}
      onPress={onPress}
      style={styles.row}
      titleStyle={[styles.text, BOLD]}
      descriptionStyle={styles.text}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingLeft: TABLE_INSET, paddingRight: TABLE_INSET, backgroundColor: colors.hint.fill },
  text: { color: colors.hint.ink },
}));
