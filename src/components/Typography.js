import { Text } from 'react-native-paper';
import { themedStyles } from '../theme';

// Paper's text variants, named for their use here.

export const Heading = (props) => (
  <Text variant="titleLarge" role="heading" aria-level={2} {...props} />
);
export const Strong = (props) => <Text variant="titleMedium" {...props} />;
export const Body = (props) => <Text variant="bodyLarge" {...props} />;
export const Figure = (props) => <Text variant="headlineSmall" {...props} />;

export function Caption({ style, ...props }) {
  return <Text variant="bodyMedium" {...props} style={[useStyles().caption, style]} />;
}

const useStyles = themedStyles((colors) => ({ caption: { color: colors.caption } }));
