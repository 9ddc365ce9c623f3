import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { CageFromAbove, Ours, Theirs } from './fieldMarks';
import { Picture, PictureLabel } from './Picture';

export function ClearPicture() {
  const colors = useColors();
  const line = { stroke: colors.fieldBorder, fill: 'none' };
  const ball = { stroke: colors.text, strokeWidth: 2, fill: 'none' };
  return (
    <Picture alt={page.pictures.clear.alt} height={172}>
      <Rect x={1} y={22} width={298} height={126} fill={colors.running.fill} stroke={line.stroke} />
      <Rect x={205} y={40} width={94} height={90} fill={colors.hint.fill} stroke={line.stroke} />
      <Path d="M150 22v126M1 40h94v90H1" {...line} />
      <CageFromAbove x={38} y={85} />
      <CageFromAbove x={262} y={85} isFlipped />
      <Path d="M53 81 108 56" {...ball} strokeDasharray="4 4" />
      <Path d="M122 53Q170 44 216 68m-5-9 5 9-10 1" {...ball} />
      <Ours at={[46, 85]} />
      <Ours at={[115, 54]} />
      <Ours at={[226, 73]} />
      <Theirs at={[100, 92]} />
      <Theirs at={[168, 76]} />
      <PictureLabel x={1} y={15} textAnchor="start">
        {page.pictures.clear.start}
      </PictureLabel>
      <PictureLabel bold x={299} y={15} textAnchor="end">
        {page.pictures.clear.end}
      </PictureLabel>
      <PictureLabel x={150} y={166}>
        {page.pictures.clear.lost}
      </PictureLabel>
    </Picture>
  );
}
