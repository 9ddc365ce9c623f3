import { useColorScheme } from 'react-native';
import { GUTTER, REGULAR, useColors } from '../../theme';
import { FieldBox } from './FieldBox';

const INPUT_STYLE = {
  ...REGULAR,
  fontSize: 16,
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: `0 8px 0 ${GUTTER}px`,
  border: 0,
  background: 'none',
};

/** The phone's picker draws nothing in a browser, whose own input takes the same values. */
export function DateField({ label, value = '', onChange, error, withTime, inputRef }) {
  const colors = useColors();
  const colorScheme = useColorScheme();
  return (
    <FieldBox label={label} error={error}>
      <input
        ref={inputRef}
        type={withTime ? 'datetime-local' : 'date'}
        aria-label={label}
        aria-invalid={Boolean(error)}
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{ ...INPUT_STYLE, colorScheme, color: colors.text }}
      />
    </FieldBox>
  );
}
