import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { Picture, PictureLabel } from './Picture';

const CAGE = { left: 84, top: 26, size: 132 };
const GROUND = CAGE.top + CAGE.size;
const NET = [1, 2, 3, 4, 5].map((step) => (step * CAGE.size) / 6);

function Ball({ x, y, onGoal, label, labelAt: [dx, dy] = [0, 24] }) {
  const colors = useColors();
  const paint = onGoal
    ? { fill: colors.link }
    : { fill: colors.card, stroke: colors.caption, strokeWidth: 2 };
  return (
    <G>
      <Circle cx={x} cy={y} r={8} {...paint} />
      <PictureLabel x={x + dx} y={y + dy} bold={onGoal} textAnchor={dy > 10 ? 'middle' : 'start'}>
        {label}
      </PictureLabel>
    </G>
  );
}

export function CagePicture() {
  const colors = useColors();
  const { left, top, size } = CAGE;
  const stroke = { stroke: colors.caption, strokeWidth: 3, strokeLinecap: 'round', fill: 'none' };
  return (
    <Picture alt={page.cage.alt} height={196}>
      <Rect x={left} y={top} width={size} height={size} fill={colors.hint.fill} />
      {NET.map((offset) => (
        <Path
          key={offset}
          d={`M${left + offset} ${top}v${size}M${left} ${top + offset}h${size}`}
          stroke={colors.card}
          opacity={0.6}
        />
      ))}
      <Line x1={4} x2={296} y1={GROUND} y2={GROUND} stroke={colors.divider} strokeWidth={2} />
      <Path
        d={`M${left} ${GROUND}V${top}h${size}V${GROUND}`}
        fill="none"
        stroke={colors.pipe}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      {/* The goalie, with the ball in the stick's head. */}
      <Circle cx={146} cy={96} r={9} fill={colors.caption} />
      <Path d="M146 105v26l-12 25M146 131l12 25M146 114l20 4M156 134l20-36" {...stroke} />
      <Circle cx={183} cy={85} r={14} {...stroke} />
      {/* A defender, in the way of a shot. */}
      <Circle cx={24} cy={104} r={8} fill={colors.caption} />
      <Path d="M24 112v22l-10 22M24 134l10 22M24 118l-12 8" {...stroke} />
      <Ball x={112} y={50} onGoal label={page.cage.goal} />
      <Ball x={183} y={85} onGoal label={page.cage.save} labelAt={[-16, -20]} />
      <Ball x={left + size + 6} y={52} label={page.cage.pipe} labelAt={[13, 5]} />
      <Ball x={268} y={104} label={page.cage.wide} />
      <Ball x={38} y={122} label={page.cage.block} labelAt={[-34, -36]} />
      <Ball x={12} y={182} onGoal label={page.cage.onGoal} labelAt={[13, 5]} />
      <Ball x={150} y={182} label={page.cage.notOnGoal} labelAt={[13, 5]} />
    </Picture>
  );
}
