import { G, Line, Rect } from 'react-native-svg';
import { EVENT_TYPES, formatSigned, groupBy } from '../../../lacrosse';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { Picture, PictureLabel } from './Picture';

const ROW = 22;
const ZERO_X = 252;
const POINT = 42;

const PLAYS = Object.values(EVENT_TYPES).sort((a, b) => b.ggs - a.ggs);
const ALT = page.pictures.pointsAlt(
  [...groupBy(PLAYS, (play) => play.ggs)].map(([points, plays]) => ({
    points,
    labels: plays.map((play) => play.label),
  })),
);

/** A bar for each play: right for points gained, left for points lost. */
export function PointsPicture() {
  const colors = useColors();
  const height = PLAYS.length * ROW;
  return (
    <Picture alt={ALT} height={height}>
      {PLAYS.map(({ label, ggs }, row) => {
        const { fill, ink } = colors.plays[ggs > 0 ? 'save' : 'goal'];
        const baseline = row * ROW + 16;
        return (
          <G key={label}>
            <PictureLabel x={0} y={baseline} textAnchor="start">
              {label}
            </PictureLabel>
            <Rect
              x={ZERO_X + Math.min(ggs, 0) * POINT}
              y={row * ROW + 2}
              width={Math.abs(ggs) * POINT}
              height={ROW - 4}
              rx={3}
              fill={fill}
            />
            <PictureLabel
              bold
              x={ZERO_X + ((ggs || 0.5) * POINT) / 2}
              y={baseline}
              fill={ggs === 0 ? colors.text : ink}
            >
              {formatSigned(ggs)}
            </PictureLabel>
          </G>
        );
      })}
      <Line x1={ZERO_X} x2={ZERO_X} y1={0} y2={height} stroke={colors.caption} />
    </Picture>
  );
}
