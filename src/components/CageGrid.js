import { Fragment } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { HEIGHTS, placementAt, SIDES } from '../lacrosse';
import { strings } from '../strings';
import { themedStyles, useColors } from '../theme';
import { chosenProps } from './screenReader';
import { Caption, Strong } from './Typography';

/** The cage as the shooter sees it: nine zones, each `renderZone(placement)`, inside the pipes. */
export function CageGrid({ renderZone, style, ...view }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={strings.placement.cage} {...view} style={[styles.cage, style]}>
      {HEIGHTS.map((height) => (
        <View key={height} style={styles.row}>
          {SIDES.map((side) => (
            <Fragment key={side}>{renderZone(placementAt(height, side))}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}

/** A cage in which one tap chooses a zone. */
export function CagePicker({ value, onChange }) {
  const styles = useStyles();
  const colors = useColors();
  const renderZone = (placement) => {
    const { fill, ink } = placement === value ? colors.chosen : colors.control;
    return (
      <TouchableRipple
        role="button"
        {...chosenProps(placement === value)}
        onPress={() => onChange(placement)}
        style={[styles.zone, { backgroundColor: fill }]}
      >
        <Strong style={[styles.label, { color: ink }]}>{strings.placement.zones[placement]}</Strong>
      </TouchableRipple>
    );
  };
  return (
    <>
      <CageGrid renderZone={renderZone} style={styles.picker} />
      <Caption style={styles.label}>{strings.placement.asShooterSees}</Caption>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  cage: {
    borderWidth: 4,
    borderBottomWidth: 0,
    borderColor: colors.pipe,
    backgroundColor: colors.card,
  },
  row: { flexGrow: 1, flexDirection: 'row' },
  picker: { alignSelf: 'center', width: 260, minHeight: 240 },
  zone: { flex: 1, justifyContent: 'center', borderWidth: 1, borderColor: colors.fieldBorder },
  label: { textAlign: 'center', fontSize: 14 },
}));
