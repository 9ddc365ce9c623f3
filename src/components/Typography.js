import { Text } from 'react-native';
import { BOLD, REGULAR, themedStyles } from '../theme';

function textIn(styleName, defaults) {
  return function StyledText({ style, ...props }) {
    return <Text {...defaults} {...props} style={[useStyles()[styleName], style]} />;
  };
}

export const Heading = textIn('heading', { role: 'heading', 'aria-level': 2 });
export const Strong = textIn('strong');
export const Body = textIn('body');
export const Caption = textIn('caption');
export const Figure = textIn('figure');

const useStyles = themedStyles((colors) => ({
  heading: { ...BOLD, fontSize: 19, color: colors.text },
  strong: { ...BOLD, fontSize: 16, color: colors.text },
  body: { ...REGULAR, fontSize: 16, lineHeight: 23, color: colors.text },
  caption: { ...REGULAR, fontSize: 14, lineHeight: 19, color: colors.caption },
  figure: { ...BOLD, fontSize: 22, color: colors.text },
}));
