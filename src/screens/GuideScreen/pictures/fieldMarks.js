import { Circle, G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';
import { PictureLabel } from './Picture';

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

/** Your goalie, who is not counted among the players on each side. */
export function Goalie({ at: [x, y] }) {
  const { link, card } = useColors();
  return (
    <G>
      <Circle cx={x} cy={y} r={9} fill={card} stroke={link} strokeWidth={2} />
      <PictureLabel bold x={x} y={y + 4.5} fontSize={12} fill={link}>
        G
      </PictureLabel>
    </G>
  );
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

/** The way that the ball goes: dashed for a pass, and solid for a run. */
export function BallPath({ d, isPass }) {
  const dashes = isPass ? '4 4' : undefined;
  return (
    <Path d={d} stroke={useColors().text} strokeWidth={2} strokeDasharray={dashes} fill="none" />
  );
}
