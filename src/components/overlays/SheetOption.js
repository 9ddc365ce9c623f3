import { themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { chosenProps } from '../screenReader';
import { ListRow } from '../surfaces';

/** One line in a sheet's list of choices. */
export function SheetOption({ icon, label, note, isChosen, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <ListRow
      aria-label={[label, note].filter(Boolean).join(', ')}
      {...chosenProps(isChosen)}
      title={label}
      description={note}
      descriptionNumberOfLines={4}
      left={icon && <Icon name={icon} color={colors.link} />}
      right={isChosen && <Icon name="check" color={colors.running.ink} />}
      isRunning={isChosen}
      onPress={onPress}
      style={!isChosen && styles.option}
    />
  );
}

const useStyles = themedStyles((colors) => ({ option: { backgroundColor: colors.page } }));
