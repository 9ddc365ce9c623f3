import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';

// Things on a field seen from above.

/** A cage in its crease. It opens to the right unless `isFlipped`. */
export function CageFromAbove({ x, y, isFlipped }) {
  const colors = useColors();
  return (
    <G>
      <Circle cx={x} cy={y} r={14} fill="none" stroke={colors.fieldBorder} />
      <Path d={`M${x} ${y - 6}v12l${isFlipped ? 9 : -9}-6z`} fill={colors.pipe} />
    </G>
  );
}

/** One of your players. */
export function Ours({ at: [cx, cy] }) {
  return <Circle cx={cx} cy={cy} r={6} fill={useColors().link} />;
}

/** One of theirs, in another shape so that color is not the only difference. */
export function Theirs({ at: [x, y] }) {
  const { goalMark } = useColors();
  return (
    <Path
      d={`M${x - 5} ${y - 5}l10 10m0-10-10 10`}
      stroke={goalMark}
      strokeWidth={3}
      strokeLinecap="round"
    />
  );
}
