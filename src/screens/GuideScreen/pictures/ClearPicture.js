import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { FieldKey } from './FieldKey';
import { BallPath, CageFromAbove, Goalie, Ours, Theirs } from './fieldMarks';
import { Picture, PictureLabel } from './Picture';

export function ClearPicture() {
  const { running, hint, fieldBorder } = useColors();
  const words = page.pictures.clear;
  return (
    <>
      <Picture alt={words.alt} height={150}>
        <Rect x={1} y={22} width={298} height={126} fill={running.fill} stroke={fieldBorder} />
        <Rect x={205} y={40} width={94} height={90} fill={hint.fill} stroke={fieldBorder} />
        <Path d="M150 22v126M1 40h94v90H1" stroke={fieldBorder} fill="none" />
        <CageFromAbove x={38} y={85} />
        <CageFromAbove x={262} y={85} isFlipped />
        <BallPath isPass d="M59 80 108 56" />
        <BallPath d="M122 53Q176 44 226 68m-5-9 5 9-10 1" />
        <Goalie at={[49, 85]} />
        <Ours at={[115, 54]} />
        <Theirs at={[110, 96]} />
        <Theirs at={[172, 80]} />
        <PictureLabel x={1} y={15} textAnchor="start">
          {words.start}
        </PictureLabel>
        <PictureLabel bold x={299} y={15} textAnchor="end">
          {words.end}
        </PictureLabel>
      </Picture>
      <FieldKey labels={words.key} />
    </>
  );
}
