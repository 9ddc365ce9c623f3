import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';
import { Caption, Strong } from '../../../components';
import { page } from '../prose/page';
import { Picture } from './Picture';
import { Ball, Cage, Player } from './shooterView';

// The cage moves left by `shift` where the picture is about what happens beside it.
const SHOTS = {
  save: { at: [-26, -68], path: 'M-66 8Q-56-44-26-68' },
  pipe: { at: [42, -52], hit: [42, -52], path: 'M70 14 42-52' },
  wide: { at: [80, -80], path: 'M52 16Q74-24 80-80', shift: 16 },
  block: { at: [43, -25], path: 'M80 16 43-25', hasDefender: true, shift: 8 },
};

/** The one shot that is a save, and the three that are mistaken for one. */
export function ShotPictures() {
  return (
    <View style={styles.grid}>
      {Object.entries(SHOTS).map(([name, { hasDefender, shift = 0, ...ball }]) => {
        const { title, tap = page.noTap, alt } = page.pictures.shots[name];
        return (
          <View key={name} style={styles.cell}>
            <Picture alt={alt} width={160} height={114}>
              <G transform={`translate(${80 - shift} 90)`}>
                <Cage />
                <Player isGoalie />
                {hasDefender && <Player transform="translate(42 18)" />}
                <Ball {...ball} />
              </G>
            </Picture>
            <Caption style={styles.caption}>{title}</Caption>
            <Strong style={styles.caption}>{tap}</Strong>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  cell: { width: '50%', alignItems: 'center' },
  caption: { textAlign: 'center' },
});
