import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { Caption, Row } from '../../../components';
import { BallPath, Goalie, Ours, Theirs } from './fieldMarks';

const SIZE = 22;
const MIDDLE = [SIZE / 2, SIZE / 2];

const MARKS = {
  goalie: <Goalie at={MIDDLE} />,
  ours: <Ours at={MIDDLE} />,
  theirs: <Theirs at={MIDDLE} />,
  pass: <BallPath isPass d="M1 11h20" />,
  run: <BallPath d="M1 11h19m-6-5 6 5-6 5" />,
};

/** What each mark on a field means. A screen reader hears the picture's own description instead. */
export function FieldKey({ labels }) {
  return (
    <Row wrap aria-hidden style={styles.key}>
      {Object.entries(labels).map(([mark, label]) => (
        <Row key={mark} style={styles.item}>
          <Svg width={SIZE} height={SIZE}>
            {MARKS[mark]}
          </Svg>
          <Caption>{label}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ key: { columnGap: 12, rowGap: 2 }, item: { gap: 4 } });
