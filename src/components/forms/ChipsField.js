import { View } from 'react-native';
import { RADIUS, themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Row, Touchable } from '../layout';
import { Caption, Strong } from '../Typography';
import { FieldError } from './FieldError';

export function Chip({ label, isChosen, icon, ...touchable }) {
  const styles = useStyles();
  const colors = useColors();
  const { ink } = isChosen ? colors.chosen : colors.control;
  return (
    <Touchable aria-label={label} {...touchable} style={[styles.chip, isChosen && styles.chosen]}>
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Strong numberOfLines={1} style={[styles.label, { color: ink }]}>
        {label}
      </Strong>
    </Touchable>
  );
}

function ChipGroup({ label, role, hideLabel, error, children }) {
  const styles = useStyles();
  return (
    <View>
      {!hideLabel && <Caption style={styles.groupLabel}>{label}</Caption>}
      <Row wrap role={role} aria-label={label}>
        {children}
      </Row>
      <FieldError message={error} />
    </View>
  );
}

/** One of a few `options`, each `{ value, label }`, all in view. */
export function ChipsField({ options, value = '', onChange, ...group }) {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          aria-checked={option.value === value}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** Any number of `options`. One with `isLocked` cannot be changed. */
export function CheckChipsField({ options, value: chosen, onChange, ...group }) {
  return (
    <ChipGroup role="group" {...group}>
      {options.map(({ value, label, isLocked }) => {
        const isChosen = chosen.includes(value);
        const box = isChosen ? 'checkbox-marked' : 'checkbox-blank-outline';
        return (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            icon={isLocked ? 'lock' : box}
            aria-checked={isChosen}
            isChosen={isChosen}
            disabled={isLocked}
            onPress={() =>
              onChange(isChosen ? chosen.filter((id) => id !== value) : [...chosen, value])
            }
          />
        );
      })}
    </ChipGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  groupLabel: { marginBottom: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingHorizontal: 11,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.control.fill,
  },
  chosen: { backgroundColor: colors.chosen.fill, borderColor: colors.chosen.fill },
  label: { flexShrink: 1, fontSize: 14 },
}));
