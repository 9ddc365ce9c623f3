import { View } from 'react-native';
import { Chip, TouchableRipple } from 'react-native-paper';
import { RADIUS, TARGET, themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { chosenProps } from '../screenReader';
import { Caption } from '../Typography';
import { FieldNote } from './FieldNote';

/** Paper's own chip cannot tell a browser that it is checked, so a ripple around it takes the tap. */
export function ChoiceChip({ label, role = 'button', isChosen, icon, ...touchable }) {
  const styles = useStyles();
  const colors = useColors();
  const { ink } = isChosen ? colors.chosen : colors.control;
  return (
    <TouchableRipple
      borderless
      role={role}
      aria-label={label}
      {...(role === 'button' ? chosenProps(isChosen) : { 'aria-checked': isChosen })}
      {...touchable}
      style={[styles.target, isChosen && styles.chosen]}
    >
      <Chip
        aria-hidden
        compact
        accessibilityRole="none"
        icon={icon && (() => <Icon name={icon} size={20} color={ink} />)}
        textStyle={{ color: ink }}
        style={styles.chip}
      >
        {label}
      </Chip>
    </TouchableRipple>
  );
}

function ChipGroup({ label, role, hideLabel, error, hint, children }) {
  const styles = useStyles();
  return (
    <View>
      {!hideLabel && <Caption style={styles.groupLabel}>{label}</Caption>}
      <Row wrap role={role} aria-label={label} style={styles.chips}>
        {children}
      </Row>
      <FieldNote label={label} error={error} hint={hint} />
    </View>
  );
}

/** One of a few `options`, each `{ value, label }`, all in view. */
export function ChipsField({ options, value = '', onChange, ...group }) {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          role="radio"
          label={option.label}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** Any number of `options`. One with `isLocked` cannot be changed. `children` follow them. */
export function CheckChipsField({ options, value: chosen, onChange, children, ...group }) {
  return (
    <ChipGroup role="group" {...group}>
      {options.map(({ value, label, isLocked }) => {
        const isChosen = chosen.includes(value);
        const box = isChosen ? 'checkbox-marked' : 'checkbox-blank-outline';
        return (
          <ChoiceChip
            key={value}
            role="checkbox"
            label={label}
            icon={isLocked ? 'lock' : box}
            isChosen={isChosen}
            disabled={isLocked}
            onPress={() =>
              onChange(isChosen ? chosen.filter((id) => id !== value) : [...chosen, value])
            }
          />
        );
      })}
      {children}
    </ChipGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  groupLabel: { marginBottom: 6 },
  chips: { gap: 6 },
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.control.fill,
  },
  chosen: { backgroundColor: colors.chosen.fill, borderColor: colors.chosen.fill },
  chip: { backgroundColor: 'transparent', pointerEvents: 'none' },
}));
