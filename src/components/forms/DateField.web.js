import { StyleSheet, useColorScheme } from 'react-native';
import { REGULAR, useColors } from '../../theme';
import { Grow } from '../layout';
import { Caption } from '../Typography';
import { FieldBox } from './FieldBox';

const INPUT_STYLE = {
  ...REGULAR,
  fontSize: 16,
  height: 30,
  padding: 0,
  border: 0,
  background: 'none',
};

/** The phone's picker draws nothing in a browser, whose own input takes the same values. */
export function DateField({ label, value = '', onChange, error, withTime }) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  return (
    <FieldBox error={error}>
      <Grow style={styles.inner}>
        <Caption aria-hidden>{label}</Caption>
        <input
          type={withTime ? 'datetime-local' : 'date'}
          aria-label={label}
          aria-invalid={Boolean(error)}
          max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...INPUT_STYLE, colorScheme, color: colors.text }}
        />
      </Grow>
    </FieldBox>
  );
}

const styles = StyleSheet.create({ inner: { paddingLeft: 15, paddingRight: 8, paddingTop: 4 } });
