import { GUTTER, RADIUS, themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Grow, Touchable } from '../layout';
import { Body, Caption } from '../Typography';

/** One line in a sheet's list of choices. */
export function SheetOption({ icon, label, note, isChosen, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={[label, note].filter(Boolean).join(', ')}
      aria-current={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      {icon && <Icon name={icon} color={colors.link} />}
      <Grow>
        <Body>{label}</Body>
        {note && <Caption>{note}</Caption>}
      </Grow>
      {isChosen && <Icon name="check" color={colors.running.ink} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: colors.page,
  },
  chosen: { backgroundColor: colors.running.fill },
}));
