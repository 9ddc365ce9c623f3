import { Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { CageFromAbove, Ours, Theirs } from './fieldMarks';
import { Picture, PictureLabel } from './Picture';

const spots = (text) => text.split(' ').map((spot) => spot.split(',').map(Number));
const ATTACKERS = spots('14,34 14,106 76,16 76,124 136,42 136,98');
const DEFENDERS = spots('56,42 56,98 104,50 104,90 80,70');

export function ManDownPicture() {
  const colors = useColors();
  const words = page.pictures.manDown;
  return (
    <Picture alt={words.alt} height={140}>
      <Rect
        x={1}
        y={1}
        width={154}
        height={138}
        fill={colors.running.fill}
        stroke={colors.fieldBorder}
      />
      <CageFromAbove x={38} y={70} />
      <Ours at={[46, 70]} />
      {ATTACKERS.map((at) => (
        <Theirs key={String(at)} at={at} />
      ))}
      {DEFENDERS.map((at) => (
        <Ours key={String(at)} at={at} />
      ))}
      <Theirs at={[168, 20]} />
      <PictureLabel x={179} y={25} textAnchor="start">
        {words.them}
      </PictureLabel>
      <Ours at={[168, 48]} />
      <PictureLabel x={179} y={53} textAnchor="start">
        {words.us}
      </PictureLabel>
      <Rect
        x={155}
        y={96}
        width={34}
        height={34}
        fill={colors.warning.fill}
        stroke={colors.goalMark}
      />
      <Ours at={[172, 113]} />
      <PictureLabel bold x={196} y={118} textAnchor="start">
        {words.box}
      </PictureLabel>
    </Picture>
  );
}
