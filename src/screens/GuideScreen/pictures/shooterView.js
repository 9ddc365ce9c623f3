import { Circle, Ellipse, G, Path, Polygon, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';

// The cage and the players, seen from the shooter. Each stands on y = 0, centered on x = 0.

export const CAGE_SIZE = 84;
const HALF = CAGE_SIZE / 2;
const MESH = [1, 2, 3, 4, 5, 6, 7].map((step) => (step * CAGE_SIZE) / 8);
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

export function Cage() {
  const colors = useColors();
  const net = MESH.map((at) => `M${at - HALF} 0v${-CAGE_SIZE}M${-HALF} ${-at}h${CAGE_SIZE}`).join(
    '',
  );
  return (
    <G>
      <Ellipse cy={1} rx={62} ry={9} fill={colors.running.fill} stroke={colors.fieldBorder} />
      <Rect x={-HALF} y={-CAGE_SIZE} width={CAGE_SIZE} height={CAGE_SIZE} fill={colors.page} />
      <Path d={net} stroke={colors.fieldBorder} strokeWidth={0.5} />
      <Path
        d={`M${-HALF} 0v${-CAGE_SIZE}h${CAGE_SIZE}V0`}
        {...ROUND}
        stroke={colors.pipe}
        strokeWidth={4}
      />
    </G>
  );
}

/** One of your players, right-handed and in a crouch. A goalie's stick has the wide head. */
export function Player({ isGoalie, transform }) {
  const { text: ink, card, link: jersey, caption } = useColors();
  const head = isGoalie
    ? 'M-21-53C-36-58-41-76-30-78-18-82-14-64-21-53z'
    : 'M-21-53C-30-60-32-72-27-73-21-75-18-62-21-53z';
  return (
    <G transform={transform}>
      <Path d="M-5-27-13-14-12 1M5-27 13-14 12 1" {...ROUND} stroke={caption} strokeWidth={6} />
      <Path d="M-12 2h-5M12 2h5" {...ROUND} stroke={ink} strokeWidth={4.5} />
      <Path d="M-10-31h20l5 12-11 3-4-7-4 7-11-3z" fill={ink} />
      <Path d="M-13-53Q0-57 13-53L10-30H-10z" fill={jersey} />
      <Path d="M-12-50-20-40-17-46M12-50 14-38-7-32" {...ROUND} stroke={jersey} strokeWidth={6} />
      <Circle cy={-63} r={9} fill={jersey} />
      <Rect
        x={-6}
        y={-65}
        width={12}
        height={10}
        rx={3.5}
        fill={card}
        stroke={ink}
        strokeWidth={1}
      />
      <Path d="M-6-61.5h12M-6-58.5h12M0-61.5v6.5" stroke={ink} strokeWidth={0.8} />
      <Path d="M-2-22-21-53" {...ROUND} stroke={ink} strokeWidth={2.2} />
      <Path d={head} fill={card} stroke={ink} strokeWidth={1.8} />
      <Path d="M-22-56-30-75M-31-65l11-4" stroke={caption} strokeWidth={0.6} />
      <Circle cx={-17} cy={-46} r={4} fill={ink} stroke={card} strokeWidth={0.8} />
      <Circle cx={-8} cy={-32} r={4} fill={ink} stroke={card} strokeWidth={0.8} />
    </G>
  );
}

// The eight-pointed burst that comics draw for an impact.
const BURST = Array.from({ length: 16 }, (_, corner) => {
  const radius = corner % 2 ? 6.5 : 14;
  const angle = (corner * Math.PI) / 8;
  return `${radius * Math.cos(angle)},${radius * Math.sin(angle)}`;
}).join(' ');

/** A ball at `[x, y]`, with the dotted `path` that it came along and the spot that it `hit`, if any. */
export function Ball({ at: [cx, cy], path, hit }) {
  const colors = useColors();
  return (
    <G>
      <Path d={path} {...ROUND} stroke={colors.goalMark} strokeWidth={2} strokeDasharray="1 5" />
      {hit && (
        <Polygon
          points={BURST}
          transform={`translate(${hit.join(' ')})`}
          fill={colors.card}
          stroke={colors.goalMark}
          strokeWidth={1.5}
        />
      )}
      <Circle cx={cx} cy={cy} r={5} fill={colors.ball} stroke={colors.text} strokeWidth={1.2} />
    </G>
  );
}
