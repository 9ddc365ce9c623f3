import { themedStyles } from '../../theme';
import { Caption } from '../Typography';

export function FieldError({ message }) {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Caption role="alert" style={styles.error}>
      {message}
    </Caption>
  );
}

const useStyles = themedStyles((colors) => ({ error: { color: colors.error, marginTop: 4 } }));
