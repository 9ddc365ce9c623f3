import { StyleSheet, View } from 'react-native';
import { G } from 'react-native-svg';
import { Caption, Strong } from '../../../components';
import { page } from '../prose/page';
import { Ball, Cage, Player } from './figures';
import { Picture } from './Picture';

const SHOTS = {
  save: { at: [-26, -68], path: 'M-66 8Q-56-44-26-68' },
  pipe: { at: [62, -90], path: 'M24 16 43-70 62-90' },
  wide: { at: [62, -66], path: 'M24 16Q52-10 62-66' },
  block: { at: [41, -22], path: 'M68 18 41-22', hasDefender: true },
};

/** The one shot that is a save, and the three that are mistaken for one. */
export function ShotPictures() {
  return (
    <View style={styles.grid}>
      {Object.entries(SHOTS).map(([name, { hasDefender, ...ball }]) => {
        const { title, tap, alt } = page.pictures.shots[name];
        return (
          <View key={name} style={styles.cell}>
            <Picture alt={alt} width={144} height={120}>
              <G transform="translate(72 98)">
                <Cage />
                <Player isGoalie />
                {hasDefender && <Player transform="translate(42 18)" />}
                <Ball {...ball} />
              </G>
            </Picture>
            <Caption>
              <Strong>{title}</Strong>
              {` · ${tap}`}
            </Caption>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { width: '50%', alignItems: 'center' },
});
