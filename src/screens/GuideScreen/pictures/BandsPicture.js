import { G, Path, Rect } from 'react-native-svg';
import { strings } from '../../../strings';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { Picture, PICTURE_WIDTH, PictureLabel } from './Picture';

// Percentage points drawn beyond the marks and the goalie's figure.
const MARGIN = 7;
const MARKER = 14;

/** `savePct` is the goalie's own figure, or null. */
export function BandsPicture({ benchmark, savePct }) {
  const colors = useColors();
  const { savePctGood: good, savePctElite: elite } = benchmark;
  // A figure far off the marks sits at the bar's end, so that the bands stay readable.
  const figure = Math.min(Math.max(savePct ?? good, good - 2 * MARGIN), elite + MARGIN);
  const low = Math.min(good - MARGIN, figure - 1);
  const high = elite + MARGIN + 1;
  const x = (percent) => ((percent - low) / (high - low)) * PICTURE_WIDTH;
  const bands = [
    { from: good, to: elite, label: strings.benchmarks.bands.good, ...colors.plays.softSave },
    {
      from: elite,
      to: high,
      label: strings.benchmarks.bands.elite,
      ...colors.plays.save,
    },
  ];
  return (
    <Picture alt={page.benchmarks.bandsAlt(benchmark)} height={62 + MARKER}>
      {savePct !== null && (
        <Path d={`M${x(figure) - 7} 0h14l-7 ${MARKER - 1}z`} fill={colors.text} />
      )}
      <G transform={`translate(0 ${MARKER})`}>
        <Rect width={PICTURE_WIDTH} height={36} fill={colors.page} />
        {bands.map(({ from, to, label, fill, ink }) => (
          <G key={label}>
            <Rect x={x(from)} width={x(to) - x(from)} height={36} fill={fill} />
            <Rect x={x(from) - 1} width={2} height={42} fill={colors.text} />
            <PictureLabel bold x={x((from + to) / 2)} y={23} fill={ink}>
              {label}
            </PictureLabel>
            <PictureLabel x={x(from)} y={57}>{`${from}%`}</PictureLabel>
          </G>
        ))}
      </G>
    </Picture>
  );
}
