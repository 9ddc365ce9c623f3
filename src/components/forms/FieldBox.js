import { View } from 'react-native';
import { themedStyles, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Grow, Touchable } from '../layout';
import { Body, Caption } from '../Typography';
import { FieldError } from './FieldError';

/** The outlined look of a text field, for fields that are picked and not typed. */
export function FieldBox({ error, children }) {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.box, error && styles.invalid]}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

/** A field's label over its value, as a button that opens its picker. */
export function FieldButton({ label, text, icon, onPress }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable aria-label={`${label}: ${text}`} onPress={onPress} style={styles.button}>
      <Grow>
        <Caption>{label}</Caption>
        <Body numberOfLines={1}>{text}</Body>
      </Grow>
      <Icon name={icon} color={colors.caption} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error, borderWidth: 2 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 15,
    paddingRight: 8,
    paddingVertical: 4,
  },
}));
