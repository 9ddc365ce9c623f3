import { useWindowDimensions, View } from 'react-native';
import { Body, Caption, Row, Strong } from '../../components';
import { playLabel } from '../../lacrosse';
import { BOLD, GAP, themedStyles } from '../../theme';
import { CARD_PADDING, useCardStyles } from './cardStyles';
import { describeEffect } from './effect';
import { ClearPicture } from './pictures/ClearPicture';
import { ManDownPicture } from './pictures/ManDownPicture';
import { casesOf, playsOf } from './prose/contents';
import { Taps } from './Taps';

const PICTURES = { clear: ClearPicture, manDown: ManDownPicture };

// With less room than this for the words, as in large text, the taps go under them.
const LEAST_TEXT_WIDTH = 120;

function Case({ situation, isLinked }) {
  const card = useCardStyles();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [opening, rest] = situation.when;
  return (
    <View
      accessible
      testID={`guide-${situation.id}`}
      style={[card.block, isLinked && styles.linked]}
    >
      <Row wrap>
        <Body style={[card.text, styles.when, { flexBasis: LEAST_TEXT_WIDTH * fontScale }]}>
          <Strong style={card.text}>{opening}</Strong> {rest}
        </Body>
        <Taps of={situation} />
      </Row>
      {situation.note && <Caption>{situation.note}</Caption>}
    </View>
  );
}

/** The inside of a question's card. `linkedId` is the case that a figure's link was about. */
export function Cases({ question, linkedId }) {
  const card = useCardStyles();
  const styles = useStyles();
  const { note, picture } = question;
  const Picture = PICTURES[picture];
  const cases = casesOf(question);
  const plays = [...new Set(cases.flatMap(playsOf))];
  return (
    <>
      {cases.map((situation) => (
        <Case key={situation.id} situation={situation} isLinked={situation.id === linkedId} />
      ))}
      {note && (
        <View style={[card.block, styles.note]}>
          <Body style={card.text}>{note}</Body>
          {Picture && <Picture />}
        </View>
      )}
      {plays.length > 0 && (
        <View style={[card.block, styles.effects]}>
          {plays.map((type) => (
            <Caption key={type} testID="effect" style={styles.effect}>
              <Caption style={[styles.effect, BOLD]}>{playLabel(type)}:</Caption>{' '}
              {describeEffect(type)}
            </Caption>
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  when: { flexGrow: 1 },
  linked: { borderLeftWidth: 4, borderLeftColor: colors.link, paddingLeft: CARD_PADDING - 4 },
  note: { gap: GAP },
  effects: { gap: 0 },
  effect: { fontSize: 13, lineHeight: 18 },
}));
