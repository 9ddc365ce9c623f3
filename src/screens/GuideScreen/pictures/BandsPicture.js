import { G, Rect } from 'react-native-svg';
import { strings } from '../../../strings';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { Picture, PICTURE_WIDTH, PictureLabel } from './Picture';

// Percentage points drawn below good and above elite.
const MARGIN = 7;

export function BandsPicture({ benchmark }) {
  const colors = useColors();
  const { savePctGood: good, savePctElite: elite } = benchmark;
  const x = (percent) => ((percent - good + MARGIN) / (elite - good + 2 * MARGIN)) * PICTURE_WIDTH;
  const bands = [
    { from: good, to: elite, label: strings.benchmarks.bands.good, ...colors.plays.softSave },
    {
      from: elite,
      to: elite + MARGIN,
      label: strings.benchmarks.bands.elite,
      ...colors.plays.save,
    },
  ];
  return (
    <Picture alt={page.benchmarks.bandsAlt(benchmark)} height={62}>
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
    </Picture>
  );
}
