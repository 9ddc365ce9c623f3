import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Body, Grow, Icon, Strong } from '../../components';
import { GAP, RADIUS, TARGET, themedStyles, useColors } from '../../theme';
import { CARD_PADDING } from './cardStyles';
import { Cases } from './Cases';
import { Entry } from './Entry';

function Title({ card: { title, question }, ...role }) {
  const styles = useStyles();
  return (
    <Grow {...role}>
      <Strong style={styles.title}>{title}</Strong>
      {question && <Body style={styles.question}>{question}</Body>}
    </Grow>
  );
}

function Inside({ card, linkedId, params }) {
  if (card.question) return <Cases question={card} linkedId={linkedId} />;
  if (!card.entries) return <Entry untitled entry={card} params={params} />;
  return card.entries.map((entry) => <Entry key={entry.id} {...{ entry, params }} />);
}

/** A question or a single entry, as a search or a link shows it. */
export function OpenCard({ card, linkedId, params }) {
  const styles = useStyles();
  return (
    <View testID={`guide-${card.id}`} style={styles.card}>
      <View style={[styles.header, styles.open]}>
        <Title accessible role="heading" aria-level={2} card={card} />
      </View>
      <Inside {...{ card, linkedId, params }} />
    </View>
  );
}

/** A card in the contents. Paper's accordion would not tell a browser whether it is open. */
export function FoldingCard({ card, isOpen, onToggle, params }) {
  const styles = useStyles();
  const { link } = useColors();
  return (
    <View testID={`guide-section-${card.id}`} style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={[card.title, card.question].filter(Boolean).join('. ')}
        aria-expanded={isOpen}
        onPress={onToggle}
        style={isOpen && styles.open}
      >
        <View style={styles.header}>
          <Title card={card} />
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={link} />
        </View>
      </TouchableRipple>
      {isOpen && <Inside {...{ card, params }} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.card },
  header: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
  },
  open: { backgroundColor: colors.hint.fill },
  title: { lineHeight: 21 },
  question: { lineHeight: 21, color: colors.hint.ink },
}));
