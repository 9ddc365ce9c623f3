import { Rect } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { FieldKey } from './FieldKey';
import { CageFromAbove, Goalie, Ours, Theirs } from './fieldMarks';
import { Picture, PictureLabel } from './Picture';

const spots = (text) => text.split(' ').map((spot) => spot.split(',').map(Number));
const ATTACKERS = spots('18,28 18,100 96,14 96,114 170,38 170,90');
const DEFENDERS = spots('66,34 66,94 134,44 134,84 102,64');

export function ManDownPicture() {
  const { running, page: ground, fieldBorder } = useColors();
  const words = page.pictures.manDown;
  return (
    <>
      <Picture alt={words.alt} height={128}>
        <Rect x={1} y={1} width={204} height={126} fill={running.fill} stroke={fieldBorder} />
        <CageFromAbove x={46} y={64} />
        <Goalie at={[57, 64]} />
        {ATTACKERS.map((at) => (
          <Theirs key={String(at)} at={at} />
        ))}
        {DEFENDERS.map((at) => (
          <Ours key={String(at)} at={at} />
        ))}
        <Rect x={236} y={38} width={34} height={34} fill={ground} stroke={fieldBorder} />
        <Ours at={[253, 55]} />
        <PictureLabel x={253} y={90}>
          {words.box}
        </PictureLabel>
      </Picture>
      <FieldKey labels={words.key} />
    </>
  );
}
