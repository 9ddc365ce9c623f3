import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { GUTTER, RADIUS, useColors } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Body } from '../Typography';
import { TextField } from './TextField';

/** Paper's outlined input around `children`, for a value that is picked and not typed. */
export function FieldBox({ children, ...field }) {
  // Paper keeps the label up on the outline only while the input has a value, so it gets a space.
  const render = ({ onLayout }) => (
    <Row onLayout={onLayout} style={styles.box}>
      {children}
    </Row>
  );
  return <TextField {...field} value=" " render={render} />;
}

/** A field's value, as a button that opens its picker. */
export function FieldButton({ label, text, icon, onPress }) {
  const colors = useColors();
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      style={styles.button}
    >
      <Row style={styles.value}>
        <Body numberOfLines={1} style={styles.text}>
          {text}
        </Body>
        <Icon name={icon} color={colors.caption} />
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50, gap: 0 },
  button: { flex: 1, borderRadius: RADIUS },
  value: { minHeight: 50, paddingLeft: GUTTER, paddingRight: 8, gap: 0 },
  text: { flex: 1 },
});
