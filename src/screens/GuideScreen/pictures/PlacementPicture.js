import { G, Path } from 'react-native-svg';
import { useColors } from '../../../theme';
import { page } from '../prose/page';
import { Cage, CAGE_SIZE, Player } from './shooterView';
import { Picture, PictureLabel } from './Picture';

const SCALE = 1.7;
const ZONE = CAGE_SIZE / 3;
const GROUND = 150;
const ZONE_LINES = [1, 2]
  .map(
    (step) => `M${(step - 1.5) * ZONE} 0v${-CAGE_SIZE}M${-1.5 * ZONE} ${-step * ZONE}h${CAGE_SIZE}`,
  )
  .join('');

export function PlacementPicture() {
  const colors = useColors();
  const words = page.pictures.placement;
  return (
    <Picture alt={words.alt} height={190}>
      <G transform={`translate(150 ${GROUND}) scale(${SCALE})`}>
        <Cage />
        <Player isGoalie />
        <Path d={ZONE_LINES} stroke={colors.pipe} strokeWidth={1.2} />
      </G>
      {words.heights.map((height, row) => (
        <PictureLabel
          key={height}
          x={66}
          y={GROUND + 5 - (2.5 - row) * ZONE * SCALE}
          textAnchor="end"
        >
          {height}
        </PictureLabel>
      ))}
      <PictureLabel bold x={100} y={185}>
        {words.stick}
      </PictureLabel>
      <PictureLabel bold x={200} y={185}>
        {words.offStick}
      </PictureLabel>
    </Picture>
  );
}
