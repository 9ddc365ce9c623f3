import { View } from 'react-native';
import { List } from 'react-native-paper';
import { Body, Icon } from '../../components';
import { BOLD, GAP, GUTTER, RADIUS, themedStyles, useColors } from '../../theme';
import { Entry } from './Entry';
import { ClearPicture } from './pictures/ClearPicture';
import { ManDownPicture } from './pictures/ManDownPicture';
import { PlacementPicture } from './pictures/PlacementPicture';

const PICTURES = { clear: ClearPicture, manDown: ManDownPicture, placement: PlacementPicture };

export function Section({
  section: { id, title, intro, picture, entries },
  isOpen,
  onToggle,
  about,
}) {
  const styles = useStyles();
  const { link } = useColors();
  const Picture = PICTURES[picture];
  return (
    <View testID={`guide-section-${id}`} style={styles.section}>
      <List.Accordion
        title={title}
        accessibilityLabel={title}
        titleNumberOfLines={2}
        titleStyle={styles.title}
        expanded={isOpen}
        onPress={onToggle}
        right={() => <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color={link} />}
        style={styles.heading}
      >
        <View style={styles.content}>
          {(intro || Picture) && (
            <View style={styles.opening}>
              {intro && <Body>{intro}</Body>}
              {Picture && <Picture />}
            </View>
          )}
          {entries.map((entry) => (
            <Entry key={entry.id} {...{ entry, about }} />
          ))}
        </View>
      </List.Accordion>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  section: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.card },
  heading: { paddingVertical: 2, paddingRight: GUTTER },
  title: { ...BOLD, fontSize: 17 },
  content: { paddingHorizontal: GUTTER },
  opening: { gap: GAP, paddingBottom: 12 },
}));
