import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { BOLD, REGULAR, useColors } from '../../../theme';

export const PICTURE_WIDTH = 300;
const MAX_WIDTH = 420;

/** A drawing `width` units wide that a screen reader hears as `alt`. */
export function Picture({ alt, width = PICTURE_WIDTH, height, children }) {
  return (
    <View
      accessible
      role="img"
      aria-label={alt}
      style={{ width: '100%', maxWidth: MAX_WIDTH, aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

export function PictureLabel({ bold, ...text }) {
  const colors = useColors();
  return (
    <Text
      fill={colors.text}
      fontSize={14}
      fontFamily={(bold ? BOLD : REGULAR).fontFamily}
      textAnchor="middle"
      {...text}
    />
  );
}
